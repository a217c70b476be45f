import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RepFairness } from '@/api/generated';
import { createVisitTypeColumns, type FigureColumn } from '@/components/FigureTable/columns';
import { FigureTableCard } from '@/components/FigureTable/FigureTableCard';
import { useLayout } from '@/hooks/useLayout';
import { formatCount } from '@/utils/formatNumber';

import { formatSeconds } from './figures';

export function FairnessCard({ reps }: { reps: RepFairness[] }): ReactElement | null {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  if (reps.length === 0) {
    return null;
  }
  const createDurationColumn = (label: string, getValue: (rep: RepFairness) => number | null) => ({
    label,
    getValue,
    formatValue: (rep: RepFairness) => formatSeconds(getValue(rep)),
    width: 84,
  });
  const columns: FigureColumn<RepFairness>[] = [
    {
      label: t('reports.fairness.walkInsPerHour'),
      getValue: (rep) => rep.walk_ins_per_hour,
      formatValue: (rep) => rep.walk_ins_per_hour?.toFixed(2) ?? formatCount(null),
      width: 76,
      isEssential: true,
      isEmphasized: true,
    },
    {
      label: t('reports.fairness.floorHours'),
      getValue: (rep) => rep.floor_hours,
      formatValue: (rep) => rep.floor_hours.toFixed(1),
      width: 72,
    },
    ...createVisitTypeColumns(t),
    { label: t('reports.fairness.skips'), getValue: (rep) => rep.skip_count, width: 56, isEssential: true },
    createDurationColumn(t('reports.figure.timeToAccept'), (rep) => rep.median_accept_s),
    createDurationColumn(t('reports.fairness.visitLength'), (rep) => rep.median_visit_s),
    { label: t('reports.figure.outcomesPending'), getValue: (rep) => rep.pending_outcome_count, width: 84 },
    { label: t('reports.fairness.managerMoves'), getValue: (rep) => rep.manager_move_count, width: 76 },
  ];

  return (
    <FigureTableCard
      title={t('reports.section.fairness')}
      hint={t('reports.fairness.hint')}
      maxRowCount={isCompact ? 5 : 15}
      source={{
        rows: reps,
        columns,
        nameLabel: t('reports.table.rep'),
        getName: (rep) => rep.display_name,
        initialSort: { label: t('reports.fairness.walkInsPerHour'), isDescending: true },
      }}
    />
  );
}
