import type { BoardRead, BoardRepRead, UpRead } from '@/api/generated';

import { buildBoard, buildBoardRep, buildQuestion, buildUp, getTimestamp } from './boardFactories';

/** The rep's row for any state without a position. */
export const OUT_OF_QUEUE = { queue_position: null, customers_ahead_count: null, is_eligible: false } as const;

export function buildPendingUp(overrides: Partial<UpRead> = {}): UpRead {
  const timestamps = { assigned_at: getTimestamp(), accept_deadline_at: getTimestamp(60) };
  return buildUp({ state: 'pending', assigned_rep_id: 'user-1', ...timestamps, ...overrides });
}

export function buildAcceptedUp(overrides: Partial<UpRead> = {}): UpRead {
  return buildUp({ state: 'accepted', assigned_rep_id: 'user-1', accepted_at: getTimestamp(-120), ...overrides });
}

export function buildFinishedUp(overrides: Partial<UpRead> = {}): UpRead {
  const question_snapshot = [buildQuestion()];
  return buildAcceptedUp({ state: 'finished', finished_at: getTimestamp(), question_snapshot, ...overrides });
}

/** A board on which the signed-in rep is alone, available and next unless `rep` says otherwise. */
export function buildRepBoard(rep: Partial<BoardRepRead> = {}, overrides: Partial<BoardRead> = {}): BoardRead {
  const boardRep = buildBoardRep(rep);
  return buildBoard({ reps: [boardRep], next_rep_id: boardRep.is_eligible ? boardRep.user_id : null, ...overrides });
}

/** The signed-in rep is second, behind Luis Ortega. */
export function buildOnDeckBoard(overrides: Partial<BoardRead> = {}): BoardRead {
  const reps = [
    buildBoardRep({ user_id: 'user-2', display_name: 'Luis Ortega' }),
    buildBoardRep({ queue_position: 2, customers_ahead_count: 1 }),
  ];
  return buildBoard({ reps, next_rep_id: 'user-2', ...overrides });
}

// The versions rise with each step of a visit, as the server's do.
export function buildPendingBoard(up = buildPendingUp()): BoardRead {
  return buildRepBoard(
    { state: 'pending_accept', current_up_id: up.id, is_eligible: false },
    { version: 2, ups: [up] },
  );
}

export function buildInVisitBoard(up = buildAcceptedUp()): BoardRead {
  return buildRepBoard({ ...OUT_OF_QUEUE, state: 'with_customer', current_up_id: up.id }, { version: 3, ups: [up] });
}

export function buildAwaitingBoard(up = buildFinishedUp()): BoardRead {
  const rep = { ...OUT_OF_QUEUE, state: 'awaiting_outcome', current_up_id: up.id, pending_outcome_count: 1 } as const;
  return buildRepBoard(rep, { version: 4, pending_outcomes: [up] });
}
