import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { useGetReportTrafficQuery } from '@/api/generated';
import { Card } from '@/components/Card/Card';
import { ErrorMessage } from '@/components/ErrorMessage/ErrorMessage';
import { Skeleton } from '@/components/Skeleton/Skeleton';
import { TrafficChart } from '@/components/TrafficChart/TrafficChart';

const PLOT_HEIGHT = 140;
const CARD_HEIGHT = 242;

interface TodayTrafficCardProps {
  storeId: string;
  businessDate: string;
  /** A change of this value reloads the chart. */
  refreshKey: string | number;
}

export function TodayTrafficCard({ storeId, businessDate, refreshKey }: TodayTrafficCardProps): ReactElement {
  const { t } = useTranslation();
  const { currentData, error, isFetching, refetch } = useGetReportTrafficQuery({
    scope: 'store',
    scopeId: storeId,
    from: businessDate,
    to: businessDate,
  });
  const requestedKey = useRef(refreshKey);

  // `refetch` does nothing while a request is in flight, so a change during one waits for its end.
  useEffect(() => {
    if (requestedKey.current !== refreshKey && !isFetching) {
      requestedKey.current = refreshKey;
      void refetch();
    }
  }, [refreshKey, isFetching, refetch]);

  if (currentData) {
    return <TrafficChart title={t('reports.chart.today')} traffic={currentData} plotHeight={PLOT_HEIGHT} />;
  }
  if (error && !isFetching) {
    return (
      <Card>
        <ErrorMessage message={getErrorMessage(error)} onRetry={refetch} />
      </Card>
    );
  }
  return <Skeleton height={CARD_HEIGHT} />;
}
