import { t } from 'i18next';

import type { BoardRead, BoardRepRead, UpRead } from '@/api/generated';
import type { Tone } from '@/config/colors';

import { formatDuration } from './formatDuration';

const UP_STATE_TONES: Record<UpRead['state'], Tone> = {
  unassigned: 'warning',
  pending: 'primary',
  accepted: 'info',
  finished: 'accent',
  outcome_logged: 'neutral',
  cancelled: 'neutral',
  unserved: 'warning',
};

export function findRep(board: BoardRead | undefined, repId: string | null | undefined): BoardRepRead | undefined {
  return board?.reps.find((rep) => rep.user_id === repId);
}

export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getUpStatus({ state, is_sold }: UpRead): { label: string; tone: Tone } {
  return state === 'outcome_logged' && is_sold
    ? { label: t('floor.upStatus.sold'), tone: 'success' }
    : { label: t(`floor.upStatus.${state}`), tone: UP_STATE_TONES[state] };
}

export function getTimeWithCustomer({ accepted_at, finished_at }: UpRead): string | null {
  return accepted_at && finished_at && formatDuration((Date.parse(finished_at) - Date.parse(accepted_at)) / 1000);
}

/** "Walk-in · The Hendersons" */
export function describeUp(up: UpRead): string {
  return joinDetails(t(`common.visitType.${up.visit_type}`), up.customer_label);
}

/** "Be-back for Tom Reyes · The Hendersons" */
export function describeWaitingUp(up: UpRead, board: BoardRead | undefined): string {
  const name = findRep(board, up.reserved_rep_id)?.display_name;
  const visitType = t(`common.visitType.${up.visit_type}`);
  return joinDetails(name ? t('floor.waiting.forRep', { visitType, name }) : visitType, up.customer_label);
}

export function describeWaitCause(up: UpRead, board: BoardRead | undefined): string {
  if (up.needs_manager) {
    const names = up.skipped_rep_ids.map((id) => findRep(board, id)?.display_name ?? t('floor.waiting.formerRep'));
    return t('floor.waiting.skipped', { names: names.join(', ') });
  }
  const rep = findRep(board, up.reserved_rep_id);
  if (!rep) {
    return t('floor.waiting.noRep');
  }
  const state = t(rep.is_blocked ? 'floor.rep.outcomeNeeded' : `common.repState.${rep.state}`);
  return t('floor.waiting.reserved', { name: rep.display_name, state: state.toLowerCase() });
}
