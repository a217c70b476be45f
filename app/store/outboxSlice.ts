import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/api/errors';
import type { Answer, UpRead } from '@/api/generated';
import type { AnswerValues } from '@/utils/answers';

export interface VisitKey {
  userId: string;
  upId: string;
}

export interface OutboxOutcome extends VisitKey {
  /** A copy, so that a refused outcome can be shown after the visit has left the board. */
  up: UpRead;
  answers: Answer[];
  /** A refused outcome stays for correction and is not resent. */
  refusal?: ApiError;
}

export interface VisitDetails {
  customer_label?: string;
  rep_note?: string;
}

export interface VisitDraft extends VisitKey {
  /** Device time. */
  editedAt: number;
  answerValues: AnswerValues;
  /** The edited fields as typed. The server trims them, which must not move the text under the cursor. */
  details: VisitDetails;
  hasUnsavedDetails: boolean;
  detailsRefusal?: ApiError;
}

export interface OutboxState {
  /** In the order of submission. */
  outcomes: OutboxOutcome[];
  drafts: VisitDraft[];
}

const DRAFT_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

const initialState: OutboxState = { outcomes: [], drafts: [] };

function matchVisit({ userId, upId }: VisitKey) {
  return (item: VisitKey) => item.userId === userId && item.upId === upId;
}

function removeOutcome(state: OutboxState, key: VisitKey): void {
  state.outcomes = state.outcomes.filter((outcome) => !matchVisit(key)(outcome));
}

function editDraft(state: OutboxState, { userId, upId, editedAt }: VisitKey & { editedAt: number }): VisitDraft {
  const draft = state.drafts.find(matchVisit({ userId, upId }));
  if (draft) {
    draft.editedAt = editedAt;
    return draft;
  }
  const newDraft = { userId, upId, editedAt, answerValues: {}, details: {}, hasUnsavedDetails: false };
  // A visit that a manager closes leaves its draft behind.
  state.drafts = [...state.drafts.filter((other) => editedAt - other.editedAt < DRAFT_LIFETIME_MS), newDraft];
  return newDraft;
}

/** What users have entered and the server has not confirmed. It outlives sign-out, so every item names its user. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outcomeQueued: (state, { payload: outcome }: PayloadAction<OutboxOutcome>) => {
      removeOutcome(state, outcome);
      state.outcomes.push(outcome);
    },
    outcomeRefused: (state, { payload }: PayloadAction<VisitKey & { refusal: ApiError }>) => {
      const outcome = state.outcomes.find(matchVisit(payload));
      if (outcome) {
        outcome.refusal = payload.refusal;
      }
    },
    /** The server confirmed the outcome, or the user discarded a refused one. */
    outcomeClosed: (state, { payload: key }: PayloadAction<VisitKey>) => {
      removeOutcome(state, key);
      state.drafts = state.drafts.filter((draft) => !matchVisit(key)(draft) || draft.hasUnsavedDetails);
    },
    answersEdited: (state, { payload }: PayloadAction<VisitKey & { editedAt: number; values: AnswerValues }>) => {
      editDraft(state, payload).answerValues = payload.values;
    },
    detailsEdited: (state, { payload }: PayloadAction<VisitKey & { editedAt: number; details: VisitDetails }>) => {
      const draft = editDraft(state, payload);
      Object.assign(draft.details, payload.details);
      draft.hasUnsavedDetails = true;
      delete draft.detailsRefusal;
    },
    /** Ignored when the draft has changed since `details` was sent. */
    detailsSettled: (state, { payload }: PayloadAction<VisitKey & { details: VisitDetails; refusal?: ApiError }>) => {
      const draft = state.drafts.find(matchVisit(payload));
      const { customer_label, rep_note } = payload.details;
      if (draft && draft.details.customer_label === customer_label && draft.details.rep_note === rep_note) {
        draft.hasUnsavedDetails = false;
        draft.detailsRefusal = payload.refusal;
      }
    },
    outboxReceived: (_state, action: PayloadAction<OutboxState>) => action.payload,
  },
  selectors: {
    selectOutbox: (state) => state,
    selectOutboxOutcomes: createSelector(
      [(state: OutboxState) => state.outcomes, (_state: OutboxState, userId: string) => userId],
      (outcomes, userId) => outcomes.filter((outcome) => outcome.userId === userId),
    ),
    selectOutboxOutcome: (state, key: VisitKey) => state.outcomes.find(matchVisit(key)),
    selectNextOutcome: (state, userId: string | undefined) =>
      state.outcomes.find((outcome) => outcome.userId === userId && !outcome.refusal),
    selectVisitDraft: (state, key: VisitKey) => state.drafts.find(matchVisit(key)),
    selectNextUnsavedDraft: (state, userId: string | undefined) =>
      state.drafts.find((draft) => draft.userId === userId && draft.hasUnsavedDetails),
  },
});

export const {
  outcomeQueued,
  outcomeRefused,
  outcomeClosed,
  answersEdited,
  detailsEdited,
  detailsSettled,
  outboxReceived,
} = outboxSlice.actions;
export const {
  selectOutbox,
  selectOutboxOutcomes,
  selectOutboxOutcome,
  selectNextOutcome,
  selectVisitDraft,
  selectNextUnsavedDraft,
} = outboxSlice.selectors;
