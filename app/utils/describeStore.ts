import { t } from 'i18next';

import type { StoreRead } from '@/api/generated';

import { joinDetails } from './joinDetails';
import { getTimezoneCity } from './timezones';

/** Returns "West · Los Angeles time". */
export function describeStore({ region_name, timezone }: StoreRead): string {
  return joinDetails(region_name, t('manage.cityTime', { city: getTimezoneCity(timezone) }));
}

export function toStoreOption(store: StoreRead) {
  return { value: store.id, label: store.name, hint: store.region_name ?? undefined, icon: 'store' } as const;
}
