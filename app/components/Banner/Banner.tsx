import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { Icon } from '@/components/Icon/Icon';
import type { IconName } from '@/config/icons';
import { radius, spacing } from '@/config/layout';
import { useTheme } from '@/config/theme';

const DEFAULT_ICONS = {
  warning: 'alert',
  danger: 'alert-circle',
  info: 'information',
  accent: 'information',
  success: 'check-circle',
} as const satisfies Record<string, IconName>;

export type BannerTone = keyof typeof DEFAULT_ICONS;

interface BannerProps {
  tone: BannerTone;
  title: string;
  message?: ReactNode;
  icon?: IconName;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

export function Banner({ tone, title, message, icon = DEFAULT_ICONS[tone], action }: BannerProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={24} color={tone} />
      <View style={styles.text}>
        {/* Only the title is a live region: a message with a timer would be announced on every tick. */}
        <AppText role="alert" aria-live="polite" variant="bodyBold" color={tone}>
          {title}
        </AppText>
        {!!message && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="text" color={tone} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  action: { maxWidth: '40%', margin: -spacing.sm },
});
