import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetReportTrafficQuery } from '@/api/generated';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { TrafficChart } from '@/components/TrafficChart/TrafficChart';
import { useRefetchOnBoardChange } from '@/hooks/useRefetchOnBoardChange';

const PLOT_HEIGHT = 140;
const CARD_HEIGHT = 242;

interface TodayTrafficCardProps {
  storeId: string;
  businessDate: string;
  /** A change of this value reloads the chart. */
  refreshKey: number;
}

export function TodayTrafficCard({ storeId, businessDate, refreshKey }: TodayTrafficCardProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetReportTrafficQuery({ scope: 'store', scopeId: storeId, from: businessDate, to: businessDate });
  useRefetchOnBoardChange(query, refreshKey);

  return query.currentData ? (
    <TrafficChart title={t('reports.chart.today')} traffic={query.currentData} plotHeight={PLOT_HEIGHT} />
  ) : (
    <QueryFallback inline query={query} skeleton={<Skeleton height={CARD_HEIGHT} />} />
  );
}
