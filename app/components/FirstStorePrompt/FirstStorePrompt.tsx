import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { StorePanel } from '@/components/StorePanel/StorePanel';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppSelector } from '@/store/hooks';
import { selectStores } from '@/store/selectedStoreSlice';

/** For a user without an active store. A corporate admin can create one from here. */
export function FirstStorePrompt(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const hasInactiveStores = useAppSelector((state) => !!selectStores(state)?.length);
  const [isCreating, setIsCreating] = useState(false);

  if (role !== 'corporate') {
    return <EmptyMessage icon="store-off" title={t('manage.noStore.title')} message={t('manage.noStore.message')} />;
  }
  const textKey = hasInactiveStores ? 'manage.noActiveStore' : 'manage.firstStore';
  return (
    <>
      <EmptyMessage
        icon="store-plus"
        tone="primary"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        action={{ label: t('manage.store.add'), icon: 'plus', onPress: () => setIsCreating(true) }}
      />
      {isCreating && <StorePanel onClose={() => setIsCreating(false)} />}
    </>
  );
}
