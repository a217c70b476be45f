import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { Icon } from '@/components/Icon/Icon';
import type { Tone } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { spacing } from '@/config/layout';

export interface MetricChange {
  direction: 'up' | 'down' | 'flat';
  /** The formatted size of the change, without a sign: "8%", "1.9 pts". */
  amount: string;
  lowerIsBetter?: boolean;
}

interface MetricTileProps {
  label: string;
  value: ReactNode;
  icon?: IconName;
  tone?: Tone;
  change?: MetricChange;
  /** A line under the figure, such as "9 of 26". */
  detail?: string;
}

/** In a narrower window, three tiles share a line only without their icons and with less padding. */
const NARROW_WINDOW_WIDTH = 360;

function ChangeFigure({ direction, amount, lowerIsBetter = false }: MetricChange): ReactElement {
  const { t } = useTranslation();
  if (direction === 'flat') {
    return (
      <AppText variant="label" color="secondaryText">
        {t('common.change.flat')}
      </AppText>
    );
  }
  const tone = (direction === 'down') === lowerIsBetter ? 'success' : 'danger';
  return (
    <View accessible role="img" aria-label={t(`common.change.${direction}`, { amount })} style={styles.change}>
      <Icon name={`arrow-${direction}`} size={14} color={tone} />
      <AppText variant="label" color={tone}>
        {amount}
      </AppText>
    </View>
  );
}

export function MetricTile({ label, value, icon, tone = 'primary', change, detail }: MetricTileProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_WINDOW_WIDTH * fontScale;
  return (
    <Card accessible style={[styles.tile, isNarrow && styles.narrowTile]}>
      <View style={styles.labelRow}>
        {icon && !isNarrow && <Icon name={icon} size={16} color={tone} />}
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.valueRow}>
        <AppText variant="figure">{value}</AppText>
        {change && <ChangeFigure {...change} />}
      </View>
      {!!detail && (
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs, gap: spacing.xs },
  narrowTile: { paddingLeft: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  change: { flexDirection: 'row', alignItems: 'center' },
});
