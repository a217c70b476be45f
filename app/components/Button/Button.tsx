import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { Touchable } from '@/components/Touchable/Touchable';
import { getForegroundColor, type ForegroundColor } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { radius, sizes, spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { useControlBackground } from '@/hooks/useControlBackground';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'onPrimary';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A `pill` is as wide as its label, as in a header. A `small` button may stretch. */
  size?: 'regular' | 'small' | 'pill';
  icon?: IconName;
  /** Replaces the variant's label color. */
  color?: ForegroundColor;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onFill',
  secondary: 'text',
  text: 'primary',
  danger: 'onFill',
  onPrimary: 'primaryFill',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  color = LABEL_COLORS[variant],
  loading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const backgroundColors: Record<ButtonVariant, string> = {
    primary: theme.colors.primaryFill,
    secondary: useControlBackground(),
    text: 'transparent',
    danger: theme.colors.dangerFill,
    onPrimary: theme.colors.onFill,
  };
  const isSmall = size !== 'regular' || variant === 'text';

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: backgroundColors[variant] },
        isSmall && styles.small,
        size !== 'regular' && styles.padded,
        size === 'pill' && styles.pill,
        disabled && styles.disabled,
        style,
      ]}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
        <AppText variant={isSmall ? 'action' : 'subheading'} color={color} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {loading && (
        <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    minWidth: 96,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  padded: { maxWidth: '100%', paddingHorizontal: spacing.lg },
  pill: { borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
