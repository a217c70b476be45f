import { t } from 'i18next';

import type { AnswerRead, BoardRead, BoardRepRead, UpRead } from '@/api/generated';
import type { Tone } from '@/config/colors';

import { formatDuration } from './formatDuration';
import { joinDetails } from './joinDetails';

const UP_STATE_TONES: Record<UpRead['state'], Tone> = {
  unassigned: 'warning',
  pending: 'primary',
  accepted: 'info',
  finished: 'accent',
  outcome_logged: 'neutral',
  cancelled: 'neutral',
  unserved: 'warning',
};

/** Why a reserved up waits, by its rep's state. An available rep is passed over only for a pending outcome. */
const WAIT_CAUSES = {
  available: 'outcomeNeeded',
  awaiting_outcome: 'outcomeNeeded',
  pending_accept: 'busy',
  with_customer: 'busy',
  break: 'break',
  off: 'off',
} as const;

export function findRep(board: BoardRead | undefined, repId: string | null | undefined): BoardRepRead | undefined {
  return board?.reps.find((rep) => rep.user_id === repId);
}

/** A logged outcome is labeled with the chosen result, such as "Coming back", where the up has its answers. */
export function getUpStatus(up: UpRead & { answers?: AnswerRead[] }): { label: string; tone: Tone } {
  if (up.state !== 'outcome_logged') {
    return { label: t(`floor.upStatus.${up.state}`), tone: UP_STATE_TONES[up.state] };
  }
  const resultQuestion = up.question_snapshot.find(
    (question) => question.counts_as_sold_value !== null && question.type === 'single_choice',
  );
  const result = up.answers?.find((answer) => answer.question_id === resultQuestion?.id)?.value;
  return up.is_sold
    ? { label: t('floor.upStatus.sold'), tone: 'success' }
    : { label: result ?? t('floor.upStatus.outcome_logged'), tone: UP_STATE_TONES.outcome_logged };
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
  const cause = WAIT_CAUSES[rep.state];
  const sentence = t(`floor.waiting.reserved.${cause}`, { name: rep.display_name });
  const isBlockedOnReturn =
    (cause === 'off' || cause === 'break') && board?.block_on_pending_outcome && rep.pending_outcome_count > 0;
  return isBlockedOnReturn ? t('floor.waiting.outcomeFirst', { sentence }) : sentence;
}
