import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterPreviewRead, RosterStoreRead } from '@/api/generated';
import { Card } from '@/components/Card/Card';
import { ListRow } from '@/components/ListRow/ListRow';
import { joinDetails } from '@/utils/joinDetails';

function formatStore({ name, region_name }: RosterStoreRead): string {
  return region_name ? `${name} (${region_name})` : name;
}

/** Lists every name, so that a misspelled store is seen before it is created. */
export function StoreChanges({ preview }: { preview: RosterPreviewRead }): ReactElement | null {
  const { t } = useTranslation();
  const changes = (
    [
      { kind: 'newStores', icon: 'store-plus', names: preview.stores.filter((store) => store.is_new).map(formatStore) },
      { kind: 'movedStores', icon: 'store', names: preview.stores.filter((store) => !store.is_new).map(formatStore) },
      { kind: 'newRegions', icon: 'map-marker-outline', names: preview.new_region_names },
    ] as const
  ).filter(({ names }) => names.length > 0);

  if (changes.length === 0) {
    return null;
  }
  return (
    <Card>
      {changes.map(({ kind, icon, names }) => (
        <ListRow
          key={kind}
          appearance="plain"
          icon={icon}
          tone="primary"
          title={t(`roster.${kind}`, { count: names.length })}
          subtitle={joinDetails(...[...names].sort())}
        />
      ))}
    </Card>
  );
}
