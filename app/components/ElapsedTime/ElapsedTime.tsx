import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useClockValue } from '@/hooks/useClockValue';
import { formatDuration } from '@/utils/formatDuration';

interface ElapsedTimeProps {
  /** An ISO 8601 timestamp. */
  since: string;
  format?: (elapsedSeconds: number) => string;
}

/** The time since `since` on the server's clock. It inherits its style, so nest it in an `AppText`. */
export function ElapsedTime({ since, format = formatDuration }: ElapsedTimeProps): ReactElement {
  const text = useClockValue((nowMs) => format(Math.max(0, (nowMs - Date.parse(since)) / 1000)));
  return <Text>{text}</Text>;
}
