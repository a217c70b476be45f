import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useRemainingSeconds } from '@/hooks/useClockValue';

interface CountdownProps {
  /** An ISO 8601 timestamp. */
  deadline: string;
  format?: (remainingSeconds: number) => string;
}

/** The seconds until `deadline` on the server's clock. It inherits its style, so nest it in an `AppText`. */
export function Countdown({ deadline, format }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(deadline);
  return <Text>{format ? format(seconds) : t('common.duration.seconds', { seconds })}</Text>;
}
