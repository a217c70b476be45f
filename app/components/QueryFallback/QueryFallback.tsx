import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';
import { ErrorMessage } from '@/components/ErrorMessage/ErrorMessage';
import { Skeleton } from '@/components/Skeleton/Skeleton';

interface QueryFallbackProps {
  query: { error?: unknown; isFetching?: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Stands in for a query that has no data yet: its error with Retry, or a skeleton. */
export function QueryFallback({ query, skeleton = <Skeleton count={4} /> }: QueryFallbackProps): ReactElement {
  return query.error ? (
    <ErrorMessage message={getErrorMessage(query.error)} retrying={query.isFetching} onRetry={() => query.refetch()} />
  ) : (
    <>{skeleton}</>
  );
}
