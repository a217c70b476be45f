import type { BoardRead, BoardRepRead, QuestionSnapshot, QueueEventRead, UpRead } from '@/api/generated';

/** Returns the ISO 8601 timestamp `offsetSeconds` from the fake clock's present. */
export function getTimestamp(offsetSeconds = 0): string {
  return new Date(Date.now() + offsetSeconds * 1000).toISOString();
}

/** Defaults to the signed-in rep, available and first in the queue. */
export function buildBoardRep(overrides: Partial<BoardRepRead> = {}): BoardRepRead {
  return {
    user_id: 'user-1',
    display_name: 'Maya Chen',
    state: 'available',
    state_changed_at: getTimestamp(-600),
    queue_position: 1,
    checked_in_at: getTimestamp(-600),
    last_up_at: null,
    current_up_id: null,
    accept_deadline_at: null,
    pending_outcome_count: 0,
    customers_ahead_count: 0,
    idle_threshold_at: null,
    is_eligible: true,
    is_blocked: false,
    is_turn_held: false,
    ...overrides,
  };
}

export function buildQuestion(overrides: Partial<QuestionSnapshot> = {}): QuestionSnapshot {
  return {
    id: 'question-1',
    label: 'Result',
    type: 'single_choice',
    options: ['Sold', 'Coming back', 'Just looking', 'Lost'],
    required: true,
    counts_as_sold_value: 'Sold',
    ...overrides,
  };
}

/** Defaults to an unassigned walk-in. */
export function buildUp(overrides: Partial<UpRead> = {}): UpRead {
  return {
    id: 'up-1',
    store_id: 'store-1',
    visit_type: 'walk_in',
    state: 'unassigned',
    logged_by: 'manager-1',
    customer_label: null,
    note: null,
    rep_note: null,
    original_up_id: null,
    assigned_rep_id: null,
    requested_rep_id: null,
    reserved_rep_id: null,
    skipped_rep_ids: [],
    consumed_turn: true,
    business_date: '2027-01-11',
    created_at: getTimestamp(),
    assigned_at: null,
    accept_deadline_at: null,
    accepted_at: null,
    finished_at: null,
    question_snapshot: [],
    is_sold: null,
    needs_manager: false,
    ...overrides,
  };
}

export function buildBoard(overrides: Partial<BoardRead> = {}): BoardRead {
  return {
    store_id: 'store-1',
    version: 1,
    business_date: '2027-01-11',
    timezone: 'America/Los_Angeles',
    accept_timeout_s: 60,
    block_on_pending_outcome: true,
    next_rep_id: null,
    reps: [],
    ups: [],
    waiting_count: 0,
    pending_outcomes: [],
    visit_type_counts: { walk_in: 0, be_back: 0, appointment: 0 },
    results: { traffic_count: 0, outcome_count: 0, sold_count: 0, pending_outcome_count: 0, closing_percentage: null },
    notice_event_id: null,
    ...overrides,
  };
}

export function buildQueueEvent(overrides: Partial<QueueEventRead> = {}): QueueEventRead {
  return {
    id: 'event-1',
    store_id: 'store-1',
    kind: 'check_in',
    at: getTimestamp(),
    business_date: '2027-01-11',
    actor_id: null,
    actor_name: null,
    rep_id: 'user-1',
    rep_name: 'Maya Chen',
    reason: null,
    position_before: null,
    position_after: null,
    viewer_position_before: null,
    viewer_position_after: null,
    up_id: null,
    visit_type: null,
    customer_label: null,
    is_sold: null,
    ...overrides,
  };
}
