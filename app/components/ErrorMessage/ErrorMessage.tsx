import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';

interface ErrorMessageProps {
  title?: string;
  message: string;
  onRetry: () => void;
  retrying?: boolean;
}

/** Stands in for content that failed to load. A failed write uses a `Banner` instead, so that the form stays. */
export function ErrorMessage({ title, message, onRetry, retrying }: ErrorMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="polite">
      <EmptyMessage
        icon="alert-circle"
        tone="danger"
        title={title ?? t('common.loadFailed')}
        message={message}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry, loading: retrying }}
      />
    </View>
  );
}
