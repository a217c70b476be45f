import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Traffic, TrafficBucket } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { createVisitTypeColumns, type FigureTableSource } from '@/components/FigureTable/columns';
import { FigureTablePanel } from '@/components/FigureTable/FigureTablePanel';
import { IconButton } from '@/components/IconButton/IconButton';
import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import { VISIT_TYPES } from '@/config/appearance';
import { spacing } from '@/config/layout';
import { formatCount } from '@/utils/formatNumber';

import { formatBucketLabel, listVisibleBuckets } from './buckets';
import { TrafficPlot } from './TrafficPlot';
import { VisitTypeKey } from './VisitTypeKey';

interface TrafficChartProps {
  title: string;
  traffic: Traffic;
  plotHeight: number;
}

/** A card with traffic stacked by visit type. Its button opens the same figures as a table. */
export function TrafficChart({ title, traffic, plotHeight }: TrafficChartProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [isTableOpen, setIsTableOpen] = useState(false);
  const buckets = listVisibleBuckets(traffic);
  const maxCount = Math.max(...buckets.map((bucket) => bucket.traffic_count));
  const busiestBucket = buckets.find((bucket) => bucket.traffic_count === maxCount && maxCount > 0);
  const summary = busiestBucket
    ? t('reports.chart.summary', { label: formatBucketLabel(busiestBucket), value: formatCount(maxCount) })
    : t('reports.chart.noTraffic');

  const tableSource: FigureTableSource<TrafficBucket> = {
    rows: buckets,
    nameLabel: t(`reports.chart.${traffic.bucket_unit}`),
    getName: formatBucketLabel,
    isInNameOrder: true,
    columns: [
      ...createVisitTypeColumns(t),
      {
        label: t('reports.chart.total'),
        getValue: (bucket) => bucket.traffic_count,
        width: 64,
        isEssential: true,
        isEmphasized: true,
      },
    ],
  };
  const tableButton = (
    <View style={styles.tableButton}>
      <IconButton
        icon="format-list-bulleted"
        label={t('reports.chart.showTable')}
        color="secondaryText"
        onPress={() => setIsTableOpen(true)}
      />
    </View>
  );

  return (
    <Card>
      <SectionHeader title={title} accessory={tableButton} />
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: plotHeight }}
      >
        {width > 0 && <TrafficPlot buckets={buckets} width={width} height={plotHeight} />}
        {!busiestBucket && (
          <AppText color="secondaryText" align="center" style={styles.emptyText}>
            {summary}
          </AppText>
        )}
      </View>
      <View style={styles.legend}>
        {VISIT_TYPES.map((visitType) => (
          <VisitTypeKey key={visitType} visitType={visitType} />
        ))}
      </View>
      {isTableOpen && <FigureTablePanel title={title} source={tableSource} onClose={() => setIsTableOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tableButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  emptyText: { position: 'absolute', top: '25%', left: 0, right: 0 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
