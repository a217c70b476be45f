import { getApiError, type ApiError } from '@/api/errors';
import { api, type UpRead } from '@/api/generated';

import { selectUser } from './authSlice';
import type { AppThunk } from './createAppStore';
import {
  detailsSettled,
  outcomeClosed,
  outcomeRefused,
  selectNextOutcome,
  selectNextUnsavedDraft,
} from './outboxSlice';

/** The statuses that a resend of the same request would get again. */
const REFUSAL_STATUSES = [403, 404, 409, 413, 422];

function findRefusal(error: unknown): ApiError | undefined {
  const apiError = getApiError(error);
  const isRefusal = REFUSAL_STATUSES.includes(apiError.status ?? 0) && apiError.code !== 'password_change_required';
  return isRefusal ? apiError : undefined;
}

/**
 * Sends the signed-in user's outcomes in order, until none is left or one fails without a refusal.
 * Resolves to the confirmed ups. The server ignores a repeat, so a lost response is safe to resend.
 */
export function sendOutcomes(): AppThunk<Promise<UpRead[]>> {
  return async (dispatch, getState) => {
    const outcome = selectNextOutcome(getState(), selectUser(getState())?.id);
    if (!outcome) {
      return [];
    }
    const { userId, upId, answers } = outcome;
    // Concurrent callers share one request.
    const request =
      dispatch(api.util.getRunningMutationThunk('submitOutcome', upId)) ??
      dispatch(api.endpoints.submitOutcome.initiate({ upId, outcomeCreate: { answers } }, { fixedCacheKey: upId }));
    const { data: up, error } = await request;
    if (up) {
      dispatch(outcomeClosed({ userId, upId }));
      return [up, ...(await dispatch(sendOutcomes()))];
    }
    const refusal = findRefusal(error);
    if (!refusal) {
      return [];
    }
    dispatch(outcomeRefused({ userId, upId, refusal }));
    return dispatch(sendOutcomes());
  };
}

/** Saves the customer label and the note of the signed-in user's oldest unsaved draft. */
export function sendVisitDetails(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cacheKey = 'visitDetails';
    // One request at a time, so that older text cannot arrive last.
    const getRunningRequest = () => dispatch(api.util.getRunningMutationThunk('updateUp', cacheKey));
    while (getRunningRequest()) {
      await getRunningRequest();
    }
    const draft = selectNextUnsavedDraft(getState(), selectUser(getState())?.id);
    if (!draft) {
      return;
    }
    const { userId, upId, details } = draft;
    const { error } = await dispatch(
      api.endpoints.updateUp.initiate({ upId, upUpdate: details }, { fixedCacheKey: cacheKey }),
    );
    const refusal = findRefusal(error);
    if (!error || refusal) {
      dispatch(detailsSettled({ userId, upId, details, refusal }));
    }
  };
}
