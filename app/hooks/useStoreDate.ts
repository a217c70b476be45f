import { getCalendarDate } from '@/utils/formatDate';

import { useClockValue } from './useClockValue';

/** Returns today's 'YYYY-MM-DD' date in a store's `timeZone`, and re-renders at its midnight. */
export function useStoreDate(timeZone: string): string {
  return useClockValue((nowMs) => getCalendarDate(nowMs, timeZone));
}
