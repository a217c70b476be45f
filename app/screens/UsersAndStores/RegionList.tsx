import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListRegionsQuery, useListStoresQuery, type RegionRead } from '@/api/generated';
import { EmptyMessage } from '@/components/EmptyMessage/EmptyMessage';
import { ListRow } from '@/components/ListRow/ListRow';
import { matchesSearch } from '@/utils/matchesSearch';

import { DirectoryList } from './DirectoryList';
import { RegionPanel } from './RegionPanel';

export function RegionList(): ReactElement {
  const { t } = useTranslation();
  const regionsQuery = useListRegionsQuery();
  const { data: stores } = useListStoresQuery();
  const [searchText, setSearchText] = useState('');
  const [panel, setPanel] = useState<{ region?: RegionRead } | null>(null);

  return (
    <>
      <DirectoryList
        query={regionsQuery}
        items={regionsQuery.data?.filter(({ name }) => matchesSearch(name, searchText))}
        renderRow={(region) => (
          <ListRow
            icon="map-marker-outline"
            tone="accent"
            title={region.name}
            subtitle={
              stores &&
              t('manage.region.storeCount', { count: stores.filter((each) => each.region_id === region.id).length })
            }
            chevron
            onPress={() => setPanel({ region })}
          />
        )}
        search={{ label: t('manage.region.search'), value: searchText, onChangeText: setSearchText }}
        add={{ label: t('manage.region.add'), onPress: () => setPanel({}) }}
        emptyMessage={
          <EmptyMessage
            icon="map-marker-outline"
            title={t('manage.region.emptyTitle')}
            message={t('manage.region.emptyMessage')}
          />
        }
      />
      {panel && <RegionPanel region={panel.region} onClose={() => setPanel(null)} />}
    </>
  );
}
