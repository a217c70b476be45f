import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListStoresQuery, useUpdateStoreMutation, type StoreRead } from '@/api/generated';
import { Badge } from '@/components/Badge/Badge';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { ListRow } from '@/components/ListRow/ListRow';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { StorePanel } from '@/components/StorePanel/StorePanel';
import { showToast } from '@/components/Toast/showToast';
import { describeStore } from '@/utils/describeStore';
import { matchesSearch } from '@/utils/matchesSearch';

import { ConfirmedActionRow } from './ConfirmedActionRow';
import { DirectoryList } from './DirectoryList';

interface StoreActionsProps {
  store: StoreRead;
  hasUnsavedInput: boolean;
  onDone: () => void;
}

function StoreActions({ store, hasUnsavedInput, onDone }: StoreActionsProps): ReactElement {
  const { t } = useTranslation();
  const [updateStore] = useUpdateStoreMutation();
  const textKey = store.active ? 'manage.actions.deactivateStore' : 'manage.actions.reactivateStore';
  const texts = t(textKey, { name: store.name, returnObjects: true });

  async function toggleActive(): Promise<void> {
    await updateStore({ storeId: store.id, storeUpdate: { active: !store.active } }).unwrap();
    showToast({ title: texts.done });
    onDone();
  }

  return (
    <MenuGroup>
      <ConfirmedActionRow
        icon={store.active ? 'store-off' : 'store'}
        texts={texts}
        destructive={store.active}
        hasUnsavedInput={hasUnsavedInput}
        runAction={toggleActive}
      />
    </MenuGroup>
  );
}

export function StoreList(): ReactElement {
  const { t } = useTranslation();
  const storesQuery = useListStoresQuery();
  const [searchText, setSearchText] = useState('');
  const [panel, setPanel] = useState<{ store?: StoreRead } | null>(null);
  const closePanel = (): void => setPanel(null);

  return (
    <>
      <DirectoryList
        query={storesQuery}
        items={storesQuery.data?.filter((store) => matchesSearch(`${store.name} ${describeStore(store)}`, searchText))}
        renderRow={(store) => (
          <ListRow
            icon={store.active ? 'store' : 'store-off'}
            tone={store.active ? 'primary' : 'neutral'}
            title={store.name}
            subtitle={describeStore(store)}
            accessory={!store.active && <Badge tone="neutral" label={t('manage.store.deactivated')} />}
            appearance={store.active ? 'card' : 'dimmed'}
            chevron
            onPress={() => setPanel({ store })}
          />
        )}
        search={{ label: t('manage.store.search'), value: searchText, onChangeText: setSearchText }}
        add={{ label: t('manage.store.add'), onPress: () => setPanel({}) }}
        emptyMessage={
          <EmptyMessage
            icon="store-plus"
            title={t('manage.firstStore.title')}
            message={t('manage.firstStore.message')}
          />
        }
      />
      {panel && (
        <StorePanel
          store={panel.store}
          onClose={closePanel}
          renderActions={(hasUnsavedInput) =>
            panel.store && <StoreActions store={panel.store} hasUnsavedInput={hasUnsavedInput} onDone={closePanel} />
          }
        />
      )}
    </>
  );
}
