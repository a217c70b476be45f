import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TrafficBucket } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { VISIT_TYPES } from '@/config/appearance';
import { radius, spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { formatCount } from '@/utils/formatNumber';

import { formatBucketLabel } from './buckets';
import { VisitTypeKey } from './VisitTypeKey';

const TOOLTIP_WIDTH = 164;

interface BucketTooltipProps {
  bucket: TrafficBucket;
  /** The center of the bar, which the tooltip stands beside. */
  barX: number;
  barWidth: number;
  plotWidth: number;
}

export function BucketTooltip({ bucket, barX, barWidth, plotWidth }: BucketTooltipProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(TOOLTIP_WIDTH * useWindowDimensions().fontScale, plotWidth);
  const preferredLeft = barX < plotWidth / 2 ? barX + barWidth / 2 : barX - barWidth / 2 - width;
  const left = Math.max(0, Math.min(preferredLeft, plotWidth - width));

  return (
    <View style={[styles.tooltip, { left, width }]}>
      <View style={styles.row}>
        <AppText variant="captionMedium" style={styles.title}>
          {formatBucketLabel(bucket)}
        </AppText>
        <AppText variant="bodyBold">{formatCount(bucket.traffic_count)}</AppText>
      </View>
      {VISIT_TYPES.map((visitType) => (
        <View key={visitType} style={styles.row}>
          <VisitTypeKey visitType={visitType} />
          <AppText variant="captionMedium">{formatCount(bucket[`${visitType}_count`])}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    padding: spacing.sm,
    gap: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 2px 8px ${colors.pressedLayer}`,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  title: { flexShrink: 1 },
}));
