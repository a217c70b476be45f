import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultCounts } from '@/api/generated';
import { MetricTile } from '@/components/MetricTile/MetricTile';
import { MetricTileRow } from '@/components/MetricTileRow/MetricTileRow';
import { PulseOnIncrease } from '@/components/PulseOnIncrease/PulseOnIncrease';
import { formatCount, formatPercentage } from '@/utils/formatNumber';

export function TodayTiles({ results }: { results: ResultCounts | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!results) {
    return null;
  }
  const { traffic_count, sold_count, outcome_count, pending_outcome_count, closing_percentage } = results;
  return (
    <MetricTileRow>
      <MetricTile
        icon="account-group"
        tone="primary"
        label={t('rep.today.customers')}
        value={formatCount(traffic_count)}
        detail={
          pending_outcome_count > 0 ? t('rep.today.pending', { count: pending_outcome_count }) : t('rep.today.today')
        }
      />
      <PulseOnIncrease count={sold_count}>
        <MetricTile
          icon="check-decagram"
          tone="success"
          label={t('rep.today.sold')}
          value={formatCount(sold_count)}
          detail={t('rep.today.today')}
        />
      </PulseOnIncrease>
      <MetricTile
        icon="crosshairs"
        tone="info"
        label={t('rep.today.closing')}
        value={formatPercentage(closing_percentage)}
        detail={t('rep.today.closingCounts', { soldCount: sold_count, outcomeCount: outcome_count })}
      />
    </MetricTileRow>
  );
}
