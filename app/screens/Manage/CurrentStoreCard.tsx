import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreRead } from '@/api/generated';
import { HighlightCard } from '@/components/HighlightCard/HighlightCard';
import { SelectionPanel } from '@/components/SelectionPanel/SelectionPanel';
import { useSelectedStore } from '@/hooks/useSelectedStore';
import { describeStore, toStoreOption } from '@/utils/describeStore';

/** Opens the store picker for a user who has several stores. */
export function CurrentStoreCard({ store }: { store: StoreRead }): ReactElement {
  const { t } = useTranslation();
  const { stores, selectStore } = useSelectedStore();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <HighlightCard
        icon="store"
        overline={t('manage.currentStore')}
        title={store.name}
        message={describeStore(store)}
        onPress={stores.length > 1 ? () => setIsPicking(true) : undefined}
      />
      <SelectionPanel
        visible={isPicking}
        title={t('manage.switchStore')}
        options={stores.map(toStoreOption)}
        value={store.id}
        onChange={selectStore}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
