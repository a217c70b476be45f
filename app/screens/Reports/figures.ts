import i18next, { type TFunction } from 'i18next';

import type { ReportCounts, ResultCounts } from '@/api/generated';
import { createVisitTypeColumns, type FigureColumn } from '@/components/FigureTable/columns';
import { formatDuration } from '@/utils/formatDuration';
import { formatCount, formatPercentage } from '@/utils/formatNumber';

export function formatSeconds(seconds: number | null): string {
  return seconds === null ? formatCount(null) : formatDuration(seconds);
}

export function formatShare(count: number, totalCount: number): string {
  return i18next.t('reports.figure.share', { part: formatCount(count), total: formatCount(totalCount) });
}

export function formatSoldShare(results: ResultCounts): string {
  return formatShare(results.sold_count, results.outcome_count);
}

export function formatPendingCount({ pending_outcome_count }: ResultCounts): string | undefined {
  return pending_outcome_count > 0
    ? i18next.t('reports.figure.pending', { value: formatCount(pending_outcome_count) })
    : undefined;
}

/** The columns of the store and rep tables. */
export function createClosingColumns(t: TFunction, rows: ReportCounts[]): FigureColumn<ReportCounts>[] {
  const hasLongCounts = rows.some((row) => row.outcome_count >= 1000);
  return [
    { label: t('reports.figure.traffic'), getValue: (row) => row.traffic_count, width: 60, isEssential: true },
    ...createVisitTypeColumns(t),
    {
      label: t('reports.figure.sold'),
      getValue: (row) => row.sold_count,
      formatValue: formatSoldShare,
      width: hasLongCounts ? 120 : 88,
      isEssential: true,
    },
    {
      label: t('reports.figure.closing'),
      getValue: (row) => row.closing_percentage,
      formatValue: (row) => formatPercentage(row.closing_percentage),
      width: 68,
      isEssential: true,
      isEmphasized: true,
    },
  ];
}
