import type { ReactElement } from 'react';

import { DateTimeInput } from '@/components/DateTimeInput/DateTimeInput';
import type { DateTimeInputProps } from '@/components/DateTimeInput/types';

/** Edits a 'YYYY-MM-DD' value. */
export function DateField(props: Omit<DateTimeInputProps, 'mode'>): ReactElement {
  return <DateTimeInput mode="date" {...props} />;
}
