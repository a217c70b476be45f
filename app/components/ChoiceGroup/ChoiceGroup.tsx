import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChoiceButton } from '@/components/ChoiceButton/ChoiceButton';
import { Field, type FieldProps } from '@/components/Field/Field';
import { spacing } from '@/config/layout';

interface ChoiceGroupProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Makes the answer optional: called when the selected option is pressed again. */
  onClear?: () => void;
  columnCount?: 1 | 2 | 3;
  disabled?: boolean;
}

// Each basis leaves room for the gaps, and is too wide for one more column.
const FLEX_BASIS = { 1: '100%', 2: '40%', 3: '28%' } as const;
const SINGLE_COLUMN_FONT_SCALE = 1.5;

export function ChoiceGroup<Value extends string>({
  options,
  value,
  onChange,
  onClear,
  columnCount = 2,
  disabled,
  ...fieldProps
}: ChoiceGroupProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = FLEX_BASIS[fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : columnCount];
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
        {options.map((option) => (
          <ChoiceButton
            key={option.value}
            label={option.label}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => (option.value === value ? onClear?.() : onChange(option.value))}
            style={[styles.option, { flexBasis }]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
});
