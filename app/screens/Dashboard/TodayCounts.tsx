import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardRead } from '@/api/generated';
import { MetricTile } from '@/components/MetricTile/MetricTile';
import { MetricTileRow } from '@/components/MetricTileRow/MetricTileRow';
import { PulseOnIncrease } from '@/components/PulseOnIncrease/PulseOnIncrease';
import { VISIT_TYPE_APPEARANCE, VISIT_TYPES } from '@/config/appearance';
import { useLayout } from '@/hooks/useLayout';
import { formatCount, formatPercentage } from '@/utils/formatNumber';

export function TodayCounts({ board: { store_id, visit_type_counts, results } }: { board: BoardRead }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const hasResults = !isCompact && results !== null;
  return (
    <MetricTileRow>
      {VISIT_TYPES.map((visitType) => (
        <MetricTile
          key={visitType}
          icon={VISIT_TYPE_APPEARANCE[visitType].icon}
          tone={VISIT_TYPE_APPEARANCE[visitType].tone}
          label={t(
            isCompact && visitType === 'appointment'
              ? 'floor.dashboard.appointmentsShort'
              : `common.visitTypePlural.${visitType}`,
          )}
          value={formatCount(visit_type_counts[visitType])}
        />
      ))}
      {hasResults && (
        <PulseOnIncrease key={store_id} count={results.sold_count}>
          <MetricTile
            icon="check-decagram"
            tone="success"
            label={t('floor.dashboard.sold')}
            value={formatCount(results.sold_count)}
          />
        </PulseOnIncrease>
      )}
      {hasResults && (
        <MetricTile
          icon="crosshairs"
          tone="info"
          label={t('floor.dashboard.closing', { sold: results.sold_count, total: results.outcome_count })}
          value={formatPercentage(results.closing_percentage)}
        />
      )}
    </MetricTileRow>
  );
}
