import { format, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { PickerField } from '@/components/PickerField/PickerField';
import { useTheme } from '@/config/theme';
import { formatCalendarDate, formatTimeOfDay } from '@/utils/formatDate';

import type { DateTimeInputProps } from './types';

// The picker works with a `Date` in the device's zone. A time is set on a date that has no DST change.
const MODES = {
  date: { icon: 'calendar', pattern: 'yyyy-MM-dd', formatValue: formatCalendarDate, parseValue: parseISO },
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    formatValue: formatTimeOfDay,
    parseValue: (time: string) => parseISO(`2001-01-15T${time}`),
  },
} as const;

/** Opens the platform's date or time picker. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateTimeInputProps): ReactElement {
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, pattern, formatValue, parseValue } = MODES[mode];

  const confirmDate = (date: Date): void => {
    setIsOpen(false);
    onChange(format(date, pattern));
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={icon}
        valueLabel={value && formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePickerModal
          isVisible
          mode={mode}
          date={value ? parseValue(value) : undefined}
          minimumDate={minDate ? parseISO(minDate) : undefined}
          maximumDate={maxDate ? parseISO(maxDate) : undefined}
          isDarkModeEnabled={isDark}
          themeVariant={isDark ? 'dark' : 'light'}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
