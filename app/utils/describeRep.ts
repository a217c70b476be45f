import { t } from 'i18next';

import type { BoardRepRead } from '@/api/generated';

import { joinDetails } from './joinDetails';

/** "Available · #2 in the queue" */
export function describeRepStatus({ state, is_blocked, queue_position: position }: BoardRepRead): string {
  const stateLabel = is_blocked ? t('floor.rep.outcomeNeeded') : t(`common.repState.${state}`);
  return joinDetails(stateLabel, position !== null && t('floor.rep.queuePosition', { position }));
}
