import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';

export function NoMatchesMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      icon="magnify"
      title={t('common.selection.noMatchesTitle')}
      message={t('common.selection.noMatchesMessage')}
    />
  );
}
