import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report, RepResults, ResultCounts, VisitTypeResults } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { Card } from '@/components/Card/Card';
import { FigureTablePanel } from '@/components/FigureTable/FigureTablePanel';
import { RatioBar } from '@/components/RatioBar/RatioBar';
import { SectionHeader } from '@/components/SectionHeader/SectionHeader';
import { VISIT_TYPE_APPEARANCE } from '@/config/appearance';
import { useLayout } from '@/hooks/useLayout';
import { formatCount, formatPercentage } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/joinDetails';

import { createClosingColumns, formatPendingCount, formatSoldShare } from './figures';
import { MAX_STORE_ROW_COUNT } from './StoresCard';

const MIN_FULL_SCALE_PERCENTAGE = 50;

/** A full bar is 50%, or the best of `allResults` when that is higher. */
function getClosingBarProps(results: ResultCounts, allResults: ResultCounts[]) {
  const fullScale = Math.max(MIN_FULL_SCALE_PERCENTAGE, ...allResults.map((item) => item.closing_percentage ?? 0));
  return {
    ratio: (results.closing_percentage ?? 0) / fullScale,
    value: formatPercentage(results.closing_percentage),
    detail: joinDetails(formatPendingCount(results), formatSoldShare(results)),
  };
}

export function VisitTypesCard({ visitTypes }: { visitTypes: VisitTypeResults[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('reports.section.visit_types')} />
      {visitTypes.map((results) => (
        <RatioBar
          key={results.visit_type}
          label={joinDetails(t(`common.visitTypePlural.${results.visit_type}`), formatCount(results.traffic_count))}
          tone={VISIT_TYPE_APPEARANCE[results.visit_type].tone}
          {...getClosingBarProps(results, visitTypes)}
        />
      ))}
    </Card>
  );
}

export function RepsCard({ report: { reps, stores, store_details } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  // Beside other cards, as many reps as fill their height.
  const wideRepCount = store_details ? 13 : 6 + Math.min(stores.length, MAX_STORE_ROW_COUNT);
  const topReps = reps.slice(0, isCompact ? 5 : wideRepCount);
  const storeNames = new Map(stores.length > 1 ? stores.map((store) => [store.store_id, store.name]) : []);
  const getRepLabel = (rep: RepResults): string => {
    const hasOtherStore = reps.some((other) => other.rep_id === rep.rep_id && other.store_id !== rep.store_id);
    return joinDetails(rep.display_name, hasOtherStore ? storeNames.get(rep.store_id) : undefined);
  };
  const seeAllAction = {
    label: t('reports.table.seeAll', { value: formatCount(reps.length) }),
    onPress: () => setIsPanelOpen(true),
  };

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('reports.section.reps')} action={reps.length > 0 ? seeAllAction : undefined} />
      {reps.length === 0 && <AppText color="secondaryText">{t('reports.reps.empty')}</AppText>}
      {topReps.map((rep) => (
        <RatioBar
          key={`${rep.rep_id} ${rep.store_id}`}
          label={getRepLabel(rep)}
          {...getClosingBarProps(rep, topReps)}
        />
      ))}
      {isPanelOpen && (
        <FigureTablePanel<RepResults>
          title={t('reports.section.reps')}
          source={{
            rows: reps,
            columns: createClosingColumns(t, reps),
            nameLabel: t('reports.table.rep'),
            getName: (rep) => rep.display_name,
            getHint: (rep) => joinDetails(storeNames.get(rep.store_id), formatPendingCount(rep)),
            initialSort: { label: t('reports.figure.closing'), isDescending: true },
          }}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
