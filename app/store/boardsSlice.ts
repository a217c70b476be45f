import { createSlice, current, isAnyOf } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { api, type BoardRead, type UpRead, type UpState } from '@/api/generated';
import { REQUEST_TIMEOUT_MS } from '@/api/httpClient';

import { sessionEnded } from './authSlice';

interface BoardEntry {
  board: BoardRead;
  /** The device time of the last response that confirmed `board`. */
  syncedAt: number;
}

interface BoardsState {
  byStoreId: Record<string, BoardEntry>;
}

/** A board that nobody has polled for this long is dropped when another arrives. */
const UNUSED_BOARD_LIFETIME_MS = 60_000;
const NO_ACCESS_STATUSES = [403, 404];
const NEXT_UP_STATES: Partial<Record<UpState, UpState>> = {
  pending: 'accepted',
  accepted: 'finished',
  finished: 'outcome_logged',
};

const { acceptUp, finishUp, submitOutcome } = api.endpoints;
const isVisitStep = isAnyOf(acceptUp.matchFulfilled, finishUp.matchFulfilled, submitOutcome.matchFulfilled);

const initialState: BoardsState = { byStoreId: {} };

function shareRows<Row>(previousRows: Row[], rows: Row[], getId: (row: Row) => string): Row[] {
  const previousRowsById = new Map(previousRows.map((row) => [getId(row), row]));
  const sharedRows = rows.map((row) => copyWithStructuralSharing(previousRowsById.get(getId(row)), row));
  const isUnchanged =
    rows.length === previousRows.length && sharedRows.every((row, index) => row === previousRows[index]);
  return isUnchanged ? previousRows : sharedRows;
}

/** Returns `board` with the objects of `previous` wherever they are equal, also for a row that moved. */
function shareStructure(previous: BoardRead, board: BoardRead): BoardRead {
  const sharedBoard = copyWithStructuralSharing(previous, board);
  if (sharedBoard === previous) {
    return previous;
  }
  return {
    ...sharedBoard,
    reps: shareRows(previous.reps, board.reps, (rep) => rep.user_id),
    ups: shareRows(previous.ups, board.ups, (up) => up.id),
    pending_outcomes: shareRows(previous.pending_outcomes, board.pending_outcomes, (up) => up.id),
  };
}

/** A response is late by at most the request timeout. A lower version after that comes from a restored database. */
function isLateResponse(entry: BoardEntry, board: BoardRead, receivedAt: number): boolean {
  return board.version < entry.board.version && Math.abs(receivedAt - entry.syncedAt) <= REQUEST_TIMEOUT_MS;
}

/**
 * Applies the response to the caller's own accept, finish or outcome, so that the next screen needs no second request.
 * The step incremented the server's version too, which makes a board from before it a late response.
 */
function applyVisitStep(board: BoardRead, up: UpRead): void {
  const previousUp = [...board.ups, ...board.pending_outcomes].find(({ id }) => id === up.id);
  if (!previousUp || NEXT_UP_STATES[previousUp.state] !== up.state) {
    return;
  }
  board.version += 1;
  board.pending_outcomes = board.pending_outcomes.filter(({ id }) => id !== up.id);
  board.ups = board.ups.flatMap((other) => (other.id !== up.id ? other : up.state === 'accepted' ? up : []));
  if (up.state === 'finished') {
    board.pending_outcomes.unshift(up);
  }
}

/** The signed-in user's latest boards. They are persisted, for a cold start offline. */
export const boardsSlice = createSlice({
  name: 'boards',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, () => initialState)
      // The boards have their own storage key, so a kill during sign-out can leave the previous user's behind.
      .addMatcher(api.endpoints.signIn.matchFulfilled, () => initialState)
      .addMatcher(api.endpoints.getBoard.matchFulfilled, (state, { payload: board, meta }) => {
        const storeId = meta.arg.originalArgs.store;
        const syncedAt = meta.fulfilledTimeStamp;
        const entries = current(state.byStoreId);
        const entry = entries[storeId];
        if (entry && isLateResponse(entry, board, syncedAt)) {
          return;
        }
        const usedEntries = Object.entries(entries).filter(
          ([, other]) => syncedAt - other.syncedAt < UNUSED_BOARD_LIFETIME_MS,
        );
        state.byStoreId = {
          ...Object.fromEntries(usedEntries),
          [storeId]: { board: entry ? shareStructure(entry.board, board) : board, syncedAt },
        };
      })
      .addMatcher(isVisitStep, (state, { payload: up, meta }) => {
        const entry = state.byStoreId[up.store_id];
        // A manager's step names the rep. It opens no screen, so it can wait for the next board.
        const { originalArgs } = meta.arg;
        if (entry && !('body' in originalArgs && originalArgs.body?.rep_id)) {
          applyVisitStep(entry.board, up);
        }
      })
      .addMatcher(api.endpoints.getBoard.matchRejected, (state, { payload: error, meta }) => {
        if (error?.status && NO_ACCESS_STATUSES.includes(error.status)) {
          delete state.byStoreId[meta.arg.originalArgs.store];
        }
      });
  },
  selectors: {
    selectBoardEntry: (state, storeId: string | undefined) => (storeId ? state.byStoreId[storeId] : undefined),
  },
});

export const { selectBoardEntry } = boardsSlice.selectors;
