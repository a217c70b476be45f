import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/generated';
import { Card } from '@/components/Card/Card';
import { Columns } from '@/components/Columns/Columns';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { TrafficChart } from '@/components/TrafficChart/TrafficChart';
import { useLayout } from '@/hooks/useLayout';

import { AnswersCard } from './AnswersCard';
import { RepsCard, VisitTypesCard } from './ClosingCards';
import { FairnessCard } from './FairnessCard';
import { StaffingCard } from './StaffingCard';
import { StoresCard } from './StoresCard';
import { TotalTiles } from './TotalTiles';

interface ReportContentProps {
  report: Report;
  onOpenStore: (storeId: string) => void;
  onShowPreviousPeriod: () => void;
}

export function ReportSkeleton(): ReactElement {
  const { isCompact } = useLayout();
  return (
    <>
      <Skeleton horizontal height={94} count={isCompact ? 2 : 5} />
      <Skeleton height={300} count={2} />
    </>
  );
}

export function ReportContent({ report, onOpenStore, onShowPreviousPeriod }: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isWide } = useLayout();
  const details = report.store_details;

  if (report.totals.traffic_count === 0) {
    return (
      <Card>
        <EmptyMessage
          icon="chart-bar"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
          action={{ label: t('reports.empty.action'), onPress: onShowPreviousPeriod }}
        />
      </Card>
    );
  }

  return (
    <>
      <TotalTiles report={report} />
      <TrafficChart title={t('reports.section.traffic')} traffic={report} plotHeight={isCompact ? 160 : 220} />
      {details ? (
        <>
          <Columns>
            <RepsCard report={report} />
            <>
              <VisitTypesCard visitTypes={report.visit_types} />
              <AnswersCard questions={details.questions} />
            </>
          </Columns>
          <FairnessCard reps={details.fairness} />
          <StaffingCard cells={details.weekday_hours} />
        </>
      ) : (
        <Columns weights={isWide ? [2, 1] : [3, 2]}>
          <>
            <StoresCard stores={report.stores} onOpenStore={onOpenStore} />
            <VisitTypesCard visitTypes={report.visit_types} />
          </>
          <RepsCard report={report} />
        </Columns>
      )}
    </>
  );
}
