import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListRegionsQuery, useListStoresQuery, type UserRead } from '@/api/generated';
import { useListUserPagesInfiniteQuery } from '@/api/pagedQueries';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { PagedListFooter } from '@/components/PagedList/PagedList';
import { PickerPill } from '@/components/PickerPill/PickerPill';
import { useSearchText } from '@/hooks/useSearchText';
import { toStoreOption } from '@/utils/describeStore';

import { DirectoryList } from './DirectoryList';
import { UserPanel } from './UserPanel';
import { UserRow } from './UserRow';

export function UserList(): ReactElement {
  const { t } = useTranslation();
  const { text: searchText, setText: setSearchText, search } = useSearchText();
  const [storeId, setStoreId] = useState('');
  const [panel, setPanel] = useState<{ user?: UserRead } | null>(null);
  const { data: stores = [] } = useListStoresQuery();
  const { data: regions = [] } = useListRegionsQuery();
  const usersQuery = useListUserPagesInfiniteQuery({ search, store: storeId || undefined });

  // The previous result stays while a new search loads, but not after that search has failed.
  const pages = (usersQuery.error ? usersQuery.currentData : usersQuery.data)?.pages;
  const scopeNames = new Map([...stores, ...regions].map(({ id, name }) => [id, name]));

  function loadNextPage(): void {
    if (usersQuery.hasNextPage && !usersQuery.isFetching && !usersQuery.error) {
      void usersQuery.fetchNextPage();
    }
  }

  return (
    <>
      <DirectoryList
        query={usersQuery}
        items={pages?.flatMap(({ items }) => items)}
        renderRow={(user) => <UserRow user={user} scopeNames={scopeNames} onPress={() => setPanel({ user })} />}
        search={{ label: t('manage.users.search'), value: searchText, onChangeText: setSearchText }}
        add={{ label: t('manage.users.add'), onPress: () => setPanel({}) }}
        filter={
          stores.length > 1 && (
            <PickerPill
              title={t('manage.users.store')}
              options={[
                { value: '', label: t('manage.users.allStores'), icon: 'domain' },
                ...stores.map(toStoreOption),
              ]}
              value={storeId}
              onChange={setStoreId}
            />
          )
        }
        emptyMessage={
          <EmptyMessage
            icon="account-plus"
            title={t('manage.users.emptyTitle')}
            message={t('manage.users.emptyMessage')}
          />
        }
        footer={<PagedListFooter query={usersQuery} />}
        onEndReached={loadNextPage}
      />
      {panel && (
        <UserPanel
          user={panel.user}
          stores={stores}
          regions={regions}
          defaultStoreId={storeId || (stores.length === 1 ? stores[0]?.id : undefined)}
          onClose={() => setPanel(null)}
        />
      )}
    </>
  );
}
