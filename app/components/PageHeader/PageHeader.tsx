import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { IconButton } from '@/components/IconButton/IconButton';
import { StatusDot } from '@/components/StatusDot/StatusDot';
import type { Tone } from '@/config/colors';
import { spacing } from '@/config/layout';

interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Shows a dot of this tone before the subtitle. */
  statusTone?: Tone;
  onBack?: () => void;
  /** Shown at the right of the title, or below it when both do not fit. */
  actions?: ReactNode;
}

/** A longer title, such as a customer's description, would fill a phone at the full size. */
const LONG_TITLE_LENGTH = 28;

export function PageHeader({ title, subtitle, statusTone, onBack, actions }: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  const titleVariant = onBack ? 'title' : 'pageTitle';
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} filled />}
        <View style={styles.shrink}>
          <AppText role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'heading' : titleVariant}>
            {title}
          </AppText>
          {!!subtitle && (
            <View style={styles.subtitleRow}>
              {statusTone && <StatusDot tone={statusTone} />}
              <AppText variant="caption" color="secondaryText" numberOfLines={2} style={styles.shrink}>
                {subtitle}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.md },
  shrink: { flexShrink: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
});
