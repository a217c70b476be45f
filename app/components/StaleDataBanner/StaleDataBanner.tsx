import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/Banner/Banner';
import { OfflineBanner } from '@/components/OfflineBanner/OfflineBanner';
import type { BoardFeed } from '@/hooks/useBoard';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Says when the board on screen has stopped updating: offline, or after a failed poll. */
export function StaleDataBanner({ feed }: { feed: BoardFeed }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline) {
    return <OfflineBanner lastUpdatedAt={feed.lastUpdatedAt} onRetry={feed.refetch} />;
  }
  if (!feed.error || !feed.board) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('floor.refreshFailed')}
      message={getErrorMessage(feed.error)}
      action={{ label: t('common.retry'), onPress: feed.refetch }}
    />
  );
}
