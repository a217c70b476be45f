import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Field, type FieldProps } from '@/components/Field/Field';
import { useInputStyles } from '@/components/Field/useInputStyles';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import type { IconName } from '@/config/icons';
import { spacing } from '@/config/layout';

export interface PickerFieldProps extends FieldProps {
  valueLabel?: string;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A form field that shows its value and opens a picker when pressed. */
export function PickerField({
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles({ isInvalid: !!fieldProps.error, isDisabled: disabled });
  const text = valueLabel || (placeholder ?? t('common.selection.choose'));
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[inputStyles.box, styles.box]}
      >
        <AppText numberOfLines={1} color={valueLabel ? 'text' : 'secondaryText'} style={styles.text}>
          {text}
        </AppText>
        <Icon name={icon} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { gap: spacing.sm, paddingHorizontal: spacing.md }, text: { flex: 1 } });
