import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeekdayHourTraffic } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import { spacing } from '@/config/layout';
import { createStyles } from '@/config/theme';
import { useLayout } from '@/hooks/useLayout';
import { formatHour } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';
import { formatWeekday } from '@/utils/reportPeriod';

// Text keeps a contrast of 4.5 on shades up to this opacity, and white text does on the full color.
const MAX_SHADE_OPACITY = 0.62;
const PEAK_RATIO = 0.8;
const MAX_FONT_SCALE = 1.3;
const HOURS_PER_DAY = 24;

interface GridAxis {
  items: { index: number; label: string }[];
  /** What one step on this axis adds to a cell's hour of the week. */
  stride: number;
}

function createAxis(values: number[], formatLabel: (value: number) => string, stride: number): GridAxis {
  return { items: [...new Set(values)].map((index) => ({ index, label: formatLabel(index) })), stride };
}

function HeatCell({ count, maxCount }: { count: number; maxCount: number }): ReactElement {
  const styles = useStyles();
  const ratio = count / maxCount;
  const isPeak = ratio >= PEAK_RATIO;
  const opacity = isPeak ? 1 : (ratio / PEAK_RATIO) * MAX_SHADE_OPACITY;
  return (
    <View style={[styles.cell, styles.heatCell]}>
      <View style={[StyleSheet.absoluteFill, styles.shade, { opacity }]} />
      <AppText variant="label" color={isPeak ? 'onFill' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {count > 0 ? formatCount(count) : ''}
      </AppText>
    </View>
  );
}

/** A heat map. The weekdays are its columns on a phone and its rows on a wide screen. */
export function StaffingCard({ cells }: { cells: WeekdayHourTraffic[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const counts = new Map(cells.map((cell) => [cell.weekday * HOURS_PER_DAY + cell.hour, cell.traffic_count]));
  const maxCount = Math.max(1, ...counts.values());
  const weekdayAxis = createAxis(
    cells.map((cell) => cell.weekday),
    formatWeekday,
    HOURS_PER_DAY,
  );
  const hourAxis = createAxis(
    cells.map((cell) => cell.hour),
    formatHour,
    1,
  );
  const [rowAxis, columnAxis] = isWide ? [weekdayAxis, hourAxis] : [hourAxis, weekdayAxis];
  const labelProps = { variant: 'label', color: 'secondaryText', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  const renderRow = (row: GridAxis['items'][number]): ReactElement => {
    const rowCells = columnAxis.items.map(({ index, label }) => ({
      label,
      count: counts.get(row.index * rowAxis.stride + index * columnAxis.stride) ?? 0,
    }));
    const description = rowCells.map(({ label, count }) => `${label}: ${formatCount(count)}`).join(', ');
    return (
      <View key={row.index} accessible role="img" aria-label={`${row.label}. ${description}`} style={styles.row}>
        <AppText {...labelProps} style={styles.rowLabel}>
          {row.label}
        </AppText>
        {rowCells.map(({ label, count }) => (
          <HeatCell key={label} count={count} maxCount={maxCount} />
        ))}
      </View>
    );
  };

  return (
    <Card>
      <View>
        <SectionHeader title={t('reports.section.staffing')} />
        <AppText variant="caption" color="secondaryText">
          {t('reports.staffing.hint')}
        </AppText>
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={styles.row}>
          <View style={styles.rowLabel} />
          {columnAxis.items.map(({ label }) => (
            <AppText key={label} {...labelProps} align="center" style={styles.cell}>
              {label}
            </AppText>
          ))}
        </View>
        {rowAxis.items.map(renderRow)}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  rowLabel: { width: 46 },
  cell: { flex: 1 },
  heatCell: {
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
  },
  shade: { backgroundColor: colors.primaryFill },
}));
