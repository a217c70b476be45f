import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportScopeRead } from '@/api/generated';
import { useListReportRunPagesInfiniteQuery } from '@/api/pagedQueries';
import { AppText } from '@/components/AppText/AppText';
import { Button } from '@/components/Button/Button';
import { listPagedItems } from '@/components/PagedList/PagedList';
import { QueryFallback } from '@/components/QueryFallback/QueryFallback';
import { Section } from '@/components/Section/Section';
import { Skeleton } from '@/components/Skeleton/Skeleton';

import { RunRow } from './RunRow';

const INITIAL_RUN_COUNT = 5;
const ADDITIONAL_RUN_COUNT = 15;
const POLLING_INTERVAL_MS = 3000;

interface RecentRunsProps {
  scope: ReportScopeRead;
  today: string;
  onOpenSettings: () => void;
}

/** Polls while a run is being sent. */
export function RecentRuns({ scope, today, onOpenSettings }: RecentRunsProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [visibleCount, setVisibleCount] = useState(INITIAL_RUN_COUNT);
  const [isPolling, setIsPolling] = useState(false);
  const query = useListReportRunPagesInfiniteQuery(
    { scope: scope.scope, scopeId: scope.scope_id },
    { pollingInterval: isPolling && isFocused ? POLLING_INTERVAL_MS : 0 },
  );
  const runs = listPagedItems(query);
  const hasQueuedRun = runs.some((run) => run.status === 'queued');
  if (hasQueuedRun !== isPolling) {
    setIsPolling(hasQueuedRun);
  }

  function showMoreRuns(): void {
    setVisibleCount(visibleCount + ADDITIONAL_RUN_COUNT);
    if (query.hasNextPage && visibleCount + ADDITIONAL_RUN_COUNT > runs.length) {
      void query.fetchNextPage();
    }
  }

  return (
    <Section title={t('reports.runs.title')} action={{ label: t('reports.runs.settings'), onPress: onOpenSettings }}>
      {!query.currentData && <QueryFallback inline query={query} skeleton={<Skeleton />} />}
      {query.currentData && runs.length === 0 && <AppText color="secondaryText">{t('reports.runs.empty')}</AppText>}
      {runs.slice(0, visibleCount).map((run) => (
        <RunRow key={run.id} run={run} timeZone={scope.timezone} today={today} />
      ))}
      {(runs.length > visibleCount || query.hasNextPage) && (
        <Button
          variant="text"
          label={t('reports.runs.showMore')}
          loading={query.isFetchingNextPage}
          onPress={showMoreRuns}
        />
      )}
    </Section>
  );
}
