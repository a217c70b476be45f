import type { BoardRead, BoardRepRead, RepResultsRead, ResultCounts, UpDetailRead, UserRead } from '@/api/generated';

import { buildBoard, buildBoardRep, buildUp } from './boardFactories';
import { buildUser } from './sessionFactories';

export function buildManager(overrides: Partial<UserRead> = {}): UserRead {
  return buildUser({ id: 'manager-1', display_name: 'Jordan Lee', role: 'store_manager', ...overrides });
}

/** Returns available reps in queue order. Each `user_id` is the rep's name. */
export function buildQueue(names: string[]): BoardRepRead[] {
  return names.map((name, index) =>
    buildBoardRep({ user_id: name, display_name: name, queue_position: index + 1, customers_ahead_count: index }),
  );
}

/** Defaults to the queue Maya Chen, Luis Ortega, Dana Brooks. */
export function buildStaffedBoard(overrides: Partial<BoardRead> = {}): BoardRead {
  const reps = buildQueue(['Maya Chen', 'Luis Ortega', 'Dana Brooks']);
  return buildBoard({ reps, next_rep_id: 'Maya Chen', ...overrides });
}

export function buildUpDetail(overrides: Partial<UpDetailRead> = {}): UpDetailRead {
  return { ...buildUp(), assigned_rep_name: null, answers: [], ...overrides };
}

export function buildPage<Item>(items: Item[], next_cursor: string | null = null) {
  return { items, next_cursor };
}

export function buildResultCounts(overrides: Partial<ResultCounts> = {}): ResultCounts {
  const counts = { traffic_count: 0, outcome_count: 0, sold_count: 0, pending_outcome_count: 0 };
  return { ...counts, closing_percentage: null, ...overrides };
}

export function buildRepResults(overrides: Partial<RepResultsRead> = {}): RepResultsRead {
  const counts = buildResultCounts();
  return { rep_id: 'user-1', display_name: 'Maya Chen', day: counts, week: counts, month: counts, ...overrides };
}
