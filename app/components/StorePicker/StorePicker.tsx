import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerPill } from '@/components/PickerPill/PickerPill';
import { useSelectedStore } from '@/hooks/useSelectedStore';
import { toStoreOption } from '@/utils/describeStore';

/** Renders nothing for a user with one store. */
export function StorePicker(): ReactElement | null {
  const { t } = useTranslation();
  const { store, stores, selectStore } = useSelectedStore();
  if (stores.length < 2) {
    return null;
  }
  return (
    <PickerPill title={t('floor.store')} options={stores.map(toStoreOption)} value={store?.id} onChange={selectStore} />
  );
}
