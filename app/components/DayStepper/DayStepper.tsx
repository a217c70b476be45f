import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/DateField/DateField';
import { IconButton } from '@/components/IconButton/IconButton';
import { spacing } from '@/config/layout';
import { addCalendarDays } from '@/utils/reportPeriod';

interface DayStepperProps {
  /** 'YYYY-MM-DD'. Null follows `today`, also across midnight. */
  value: string | null;
  today: string;
  onChange: (date: string | null) => void;
}

export function DayStepper({ value, today, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation();
  const date = value ?? today;
  const selectDate = (selectedDate: string): void => onChange(selectedDate === today ? null : selectedDate);
  return (
    <View style={styles.row}>
      <DateField label={t('floor.day.label')} value={date} maxDate={today} onChange={selectDate} style={styles.field} />
      <IconButton
        icon="chevron-left"
        filled
        label={t('floor.day.previous')}
        style={styles.button}
        onPress={() => selectDate(addCalendarDays(date, -1))}
      />
      <IconButton
        icon="chevron-right"
        filled
        label={t('floor.day.next')}
        disabled={date >= today}
        style={styles.button}
        onPress={() => selectDate(addCalendarDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  button: { marginBottom: 2 },
});
