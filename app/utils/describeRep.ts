import { t } from 'i18next';

import type { BoardRepRead } from '@/api/generated';
import type { SelectionOption } from '@/components/SelectionPanel/SelectionPanel';
import { REP_STATE_APPEARANCE } from '@/config/appearance';

import { joinDetails } from './describeUp';

/** "Available · #2 in the queue" */
export function describeRepStatus({ state, is_blocked, queue_position: position }: BoardRepRead): string {
  const stateLabel = is_blocked ? t('floor.rep.outcomeNeeded') : t(`common.repState.${state}`);
  return joinDetails(stateLabel, position !== null && t('floor.rep.queuePosition', { position }));
}

export function buildRepOption(rep: BoardRepRead): SelectionOption {
  return {
    value: rep.user_id,
    label: rep.display_name,
    hint: describeRepStatus(rep),
    tone: REP_STATE_APPEARANCE[rep.state].tone,
    showInitials: true,
  };
}

export function buildRepOptionsByName(reps: readonly BoardRepRead[] = []): SelectionOption[] {
  return reps.map(buildRepOption).sort((first, second) => first.label.localeCompare(second.label));
}
