import type { BoardRepRead } from '@/api/generated';
import { REP_STATE_APPEARANCE } from '@/config/appearance';
import { describeRepStatus } from '@/utils/describeRep';

import type { SelectionOption } from './OptionRow';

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
