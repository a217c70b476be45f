import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner/Banner';
import { ErrorMessage } from '@/components/ErrorMessage/ErrorMessage';
import { Skeleton } from '@/components/Skeleton/Skeleton';

interface QueryFallbackProps {
  query: { error?: unknown; isFetching?: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shows the error as a banner, for a section beside the screen's main content. */
  inline?: boolean;
}

/** Stands in for a query that has no data yet: its error with Retry, or a skeleton. */
export function QueryFallback({ query, skeleton = <Skeleton count={4} />, inline }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!query.error) {
    return <>{skeleton}</>;
  }
  const message = getErrorMessage(query.error);
  const retryQuery = () => query.refetch();
  return inline ? (
    <Banner
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: retryQuery, loading: query.isFetching }}
    />
  ) : (
    <ErrorMessage message={message} retrying={query.isFetching} onRetry={retryQuery} />
  );
}
