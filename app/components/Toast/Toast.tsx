import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, type BannerTone } from '@/components/Banner/Banner';
import type { IconName } from '@/config/icons';
import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';

export interface ToastProps {
  title: string;
  message?: string;
  tone?: BannerTone;
  icon?: IconName;
}

export const TOAST_DURATION_MS = 4000;

export function Toast({ tone = 'success', ...bannerProps }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.shadow}>
        <Banner tone={tone} {...bannerProps} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg },
  shadow: { width: '100%', maxWidth: 440, borderRadius: radius.card, boxShadow: `0 6px 24px ${colors.shadow}` },
}));
