import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportScopeRead } from '@/api/generated';
import { useListReportRunPagesInfiniteQuery } from '@/api/pagedQueries';
import { Banner } from '@/components/Banner/Banner';

interface FailedRunBannerProps {
  scope: ReportScopeRead;
  onShowRuns: () => void;
}

/** The runs are listed far down the screen, so a failure of the latest one is announced at the top. */
export function FailedRunBanner({ scope, onShowRuns }: FailedRunBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { currentData } = useListReportRunPagesInfiniteQuery({ scope: scope.scope, scopeId: scope.scope_id });
  if (currentData?.pages[0]?.items[0]?.status !== 'failed') {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="email-alert-outline"
      title={t('reports.runs.latestFailed')}
      action={{ label: t('reports.runs.review'), onPress: onShowRuns }}
    />
  );
}
