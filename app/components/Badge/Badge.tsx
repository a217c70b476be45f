import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import { StatusDot } from '@/components/StatusDot/StatusDot';
import type { Tone } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { radius, spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';

interface BadgeProps {
  /** Text, or a timer such as `Countdown`. */
  label: ReactNode;
  tone?: Tone;
  icon?: IconName;
  dot?: boolean;
  /** Uses the primary fill instead of `tone`, for what needs an answer now. */
  filled?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, dot, filled }: BadgeProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = filled ? 'onFill' : tone;
  return (
    <View style={[styles.badge, { backgroundColor: filled ? colors.primaryFill : tones[tone].tint }]}>
      {dot && <StatusDot tone={tone} />}
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
