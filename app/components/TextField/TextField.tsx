import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Field, type FieldProps } from '@/components/Field/Field';
import { useInputStyles } from '@/components/Field/useInputStyles';
import { IconButton } from '@/components/IconButton/IconButton';
import { spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A unit shown after the value, such as "seconds". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelAccessory,
  prominent,
  hint,
  error,
  style,
  suffix,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputStyles = useInputStyles({ isFocused, isInvalid: !!error, isDisabled: inputProps.readOnly });

  return (
    <Field label={label} labelAccessory={labelAccessory} prominent={prominent} hint={hint} error={error} style={style}>
      <View style={inputStyles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.text, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {!!suffix && (
          <AppText color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
});
