import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricTile } from '@/components/MetricTile/MetricTile';
import { MetricTileRow } from '@/components/MetricTileRow/MetricTileRow';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Section } from '@/components/Section/Section';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { formatPercentage } from '@/utils/formatNumber';

import type { useRepResults } from './useRepResults';

const PERIODS = ['day', 'week', 'month'] as const;

export function ClosingFigures({ query }: { query: ReturnType<typeof useRepResults>['resultsQuery'] }): ReactElement {
  const { t } = useTranslation();
  const results = query.currentData;
  return (
    <Section title={t('floor.repDetail.closingTitle')}>
      {results ? (
        <MetricTileRow>
          {PERIODS.map((period) => {
            const { closing_percentage, sold_count, outcome_count, pending_outcome_count } = results[period];
            const lines = [t('floor.repDetail.soldOfTotal', { sold: sold_count, total: outcome_count })];
            if (pending_outcome_count > 0) {
              lines.push(t('floor.repDetail.pendingCount', { count: pending_outcome_count }));
            }
            return (
              <MetricTile
                key={period}
                label={t(`floor.repDetail.${period}`)}
                value={formatPercentage(closing_percentage)}
                detail={lines.join('\n')}
              />
            );
          })}
        </MetricTileRow>
      ) : (
        <QueryFallback inline query={query} skeleton={<Skeleton height={94} count={3} horizontal />} />
      )}
    </Section>
  );
}
