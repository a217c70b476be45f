import type { FieldProps } from '@/components/Field/Field';

export interface DateTimeInputProps extends FieldProps {
  mode: 'date' | 'time';
  /** 'YYYY-MM-DD' in date mode, 'HH:mm' in time mode. */
  value: string;
  onChange: (value: string) => void;
  /** 'YYYY-MM-DD'. */
  minDate?: string;
  /** 'YYYY-MM-DD'. */
  maxDate?: string;
  disabled?: boolean;
}
