import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner/Banner';
import { useClockValue } from '@/hooks/useClockValue';
import { formatDuration } from '@/utils/formatDuration';

interface OfflineBannerProps {
  /** When the data on screen arrived, in epoch milliseconds on the device's clock. */
  lastUpdatedAt?: number;
  onRetry?: () => void;
}

export function OfflineBanner({ lastUpdatedAt, onRetry }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const duration = useClockValue(() => (lastUpdatedAt ? formatDuration((Date.now() - lastUpdatedAt) / 1000) : null));
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title={t('common.offline.title')}
      message={duration && t('common.offline.lastUpdated', { duration })}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
