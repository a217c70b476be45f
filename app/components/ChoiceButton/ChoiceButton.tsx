import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import { radius, sizes, spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { useControlBackground } from '@/hooks/useControlBackground';

interface ChoiceButtonProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceButton({
  label,
  selected,
  onPress,
  role = 'radio',
  disabled,
  style,
}: ChoiceButtonProps): ReactElement {
  const { colors } = useTheme();
  const controlBackground = useControlBackground();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: selected ? colors.primaryFill : controlBackground },
        disabled && styles.disabled,
        style,
      ]}
    >
      {selected && <Icon name="check" size={18} color="onFill" />}
      <AppText variant="bodyMedium" color={selected ? 'onFill' : 'text'} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
