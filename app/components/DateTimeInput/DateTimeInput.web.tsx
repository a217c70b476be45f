import { useState, type ChangeEvent, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/Field/Field';
import { useInputStyles } from '@/components/Field/useInputStyles';
import { spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { inputTypography } from '@/config/typography';

import type { DateTimeInputProps } from './types';

const INPUT_STYLE: CSSProperties = {
  ...inputTypography,
  flex: 1,
  minWidth: 0,
  height: 44,
  padding: `0 ${spacing.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
};

/** The browser's own date or time input. The default range rejects a year that is only partly typed. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  minDate = '2000-01-01',
  maxDate = '9999-12-31',
  disabled,
  ...fieldProps
}: DateTimeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  // While the input has focus it may hold an incomplete or out-of-range value, which `onChange` never receives.
  const [draft, setDraft] = useState<string | null>(null);
  const inputStyles = useInputStyles({
    isFocused: draft !== null,
    isInvalid: !!fieldProps.error,
    isDisabled: disabled,
  });

  const handleChange = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    setDraft(target.value);
    if (target.value && target.validity.valid) {
      onChange(target.value);
    }
  };

  return (
    <Field {...fieldProps}>
      <View style={inputStyles.box}>
        <input
          type={mode}
          aria-label={fieldProps.label}
          aria-invalid={!!fieldProps.error}
          value={draft ?? value}
          {...(mode === 'date' && { min: minDate, max: maxDate })}
          disabled={disabled}
          onChange={handleChange}
          onFocus={() => setDraft(value)}
          onBlur={() => setDraft(null)}
          style={{ ...INPUT_STYLE, color: colors.text, colorScheme: isDark ? 'dark' : 'light' }}
        />
      </View>
    </Field>
  );
}
