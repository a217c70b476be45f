import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/generated';
import { ListRow } from '@/components/ListRow/ListRow';
import { MetricTile, type MetricChange } from '@/components/MetricTile/MetricTile';
import { MetricTileRow } from '@/components/MetricTileRow/MetricTileRow';
import { useLayout } from '@/hooks/useLayout';
import { formatCount, formatPercentage } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/joinDetails';

import { formatSeconds, formatSoldShare } from './figures';

const PENDING_APPEARANCE = { icon: 'clipboard-alert-outline', tone: 'warning' } as const;

function toMetricChange(change: number | null, formatAmount: (amount: number) => string): MetricChange | undefined {
  if (change === null) {
    return undefined;
  }
  const direction = change > 0 ? 'up' : 'down';
  return { direction: change === 0 ? 'flat' : direction, amount: formatAmount(Math.abs(change)) };
}

export function TotalTiles({ report: { totals, previous, median_accept_s } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const hasPendingOutcome = totals.pending_outcome_count > 0;
  const pendingLabel = t('reports.figure.outcomesPending');
  const pendingCount = formatCount(totals.pending_outcome_count);
  const pendingDetail = t(hasPendingOutcome ? 'reports.figure.notInClosing' : 'reports.figure.allLogged');
  const previousClosing = previous.totals.closing_percentage;
  const describePrevious = (value: string): string => t('reports.figure.previous', { value });
  const formatPoints = (points: number): string => t('reports.figure.points', { points: points.toFixed(1) });

  return (
    <>
      <MetricTileRow>
        <MetricTile
          icon="account-group"
          label={t('reports.figure.traffic')}
          value={formatCount(totals.traffic_count)}
          change={toMetricChange(previous.traffic_change_percentage, formatPercentage)}
          detail={describePrevious(formatCount(previous.totals.traffic_count))}
        />
        <MetricTile
          icon="check-decagram"
          tone="success"
          label={t('reports.figure.sold')}
          value={formatCount(totals.sold_count)}
          change={toMetricChange(previous.sold_change_percentage, formatPercentage)}
          detail={describePrevious(formatCount(previous.totals.sold_count))}
        />
        <MetricTile
          icon="crosshairs"
          tone="info"
          label={t('reports.figure.closing')}
          value={formatPercentage(totals.closing_percentage)}
          change={toMetricChange(previous.closing_change_points, formatPoints)}
          detail={joinDetails(
            formatSoldShare(totals),
            previousClosing === null ? undefined : describePrevious(formatPercentage(previousClosing)),
          )}
        />
        <MetricTile
          icon="timer-outline"
          tone="accent"
          label={t('reports.figure.timeToAccept')}
          value={formatSeconds(median_accept_s)}
          detail={t('reports.figure.median')}
        />
        {isWide && (
          <MetricTile {...PENDING_APPEARANCE} label={pendingLabel} value={pendingCount} detail={pendingDetail} />
        )}
      </MetricTileRow>
      {!isWide && hasPendingOutcome && (
        <ListRow {...PENDING_APPEARANCE} title={pendingLabel} subtitle={pendingDetail} value={pendingCount} />
      )}
    </>
  );
}
