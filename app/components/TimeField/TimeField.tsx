import type { ReactElement } from 'react';

import { DateTimeInput } from '@/components/DateTimeInput/DateTimeInput';
import type { DateTimeInputProps } from '@/components/DateTimeInput/types';

/** Edits an 'HH:mm' value. */
export function TimeField(props: Omit<DateTimeInputProps, 'mode' | 'minDate' | 'maxDate'>): ReactElement {
  return <DateTimeInput mode="time" {...props} />;
}
