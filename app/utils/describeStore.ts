import { t } from 'i18next';

import type { StoreRead } from '@/api/generated';

import { getTimezoneCity } from './timezones';

/** Returns "West · Los Angeles time". */
export function describeStore({ region_name, timezone }: StoreRead): string {
  return [region_name, t('manage.cityTime', { city: getTimezoneCity(timezone) })].filter(Boolean).join(' · ');
}

export function toStoreOption(store: StoreRead) {
  return { value: store.id, label: store.name, hint: store.region_name ?? undefined, icon: 'store' } as const;
}
