import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterPill } from '@/components/FilterPill/FilterPill';
import { spacing } from '@/config/layout';

interface FilterPillGroupProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function FilterPillGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterPillGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <FilterPill
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
