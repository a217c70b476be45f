import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiError, type ApiError } from '@/api/errors';
import { api, type Answer, type UpRead } from '@/api/generated';
import { showToast } from '@/components/Toast/showToast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { selectIsOffline } from '@/store/connectionSlice';
import type { AppThunk } from '@/store/createAppStore';
import { useAppDispatch } from '@/store/hooks';
import { outcomeClosed, outcomeQueued, selectOutboxOutcome, type OutboxOutcome } from '@/store/outboxSlice';
import { sendOutcomes } from '@/store/sendOutbox';

/** With neither field, the outcome waits in the outbox. */
interface SubmissionResult {
  loggedUp?: UpRead;
  error?: ApiError;
}

/** A rep's outcome is stored on the device before it is sent. */
function submitThroughOutbox(outcome: OutboxOutcome): AppThunk<Promise<SubmissionResult>> {
  return async (dispatch, getState) => {
    dispatch(outcomeQueued(outcome));
    const confirmedUps = selectIsOffline(getState()) ? [] : await dispatch(sendOutcomes());
    return {
      loggedUp: confirmedUps.find(({ id }) => id === outcome.upId),
      error: selectOutboxOutcome(getState(), outcome)?.refusal,
    };
  };
}

/** A manager must learn at once whether the rep logged the outcome first. */
function submitDirectly({ userId, upId, answers }: OutboxOutcome): AppThunk<Promise<SubmissionResult>> {
  return async (dispatch) => {
    const { data: loggedUp, error } = await dispatch(
      api.endpoints.submitOutcome.initiate({ upId, outcomeCreate: { answers } }, { track: false }),
    );
    if (error) {
      return { error: getApiError(error) };
    }
    dispatch(outcomeClosed({ userId, upId }));
    return { loggedUp };
  };
}

/** `onClose` is called once the outcome is logged or queued, or skipped for now. */
export function useOutcomeSubmission(up: UpRead, onClose: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [runningAction, setRunningAction] = useState<'submit' | 'defer' | null>(null);
  const [error, setError] = useState<ApiError>();

  async function submitAnswers(answers: Answer[]): Promise<void> {
    setRunningAction('submit');
    setError(undefined);
    const outcome = { userId: user.id, upId: up.id, up, answers };
    const result = await dispatch(user.role === 'rep' ? submitThroughOutbox(outcome) : submitDirectly(outcome));
    if (result.error) {
      setRunningAction(null);
      setError(result.error);
      return;
    }
    onClose();
    if (result.loggedUp?.is_sold) {
      showToast({
        icon: 'check-decagram',
        title: t(user.role === 'rep' ? 'rep.outcome.sold' : 'rep.outcome.soldForManager'),
      });
    } else if (result.loggedUp) {
      showToast({ title: t('rep.outcome.logged') });
    } else {
      showToast({ tone: 'info', icon: 'cloud-upload-outline', title: t('rep.outcome.queued') });
    }
  }

  async function deferOutcome(): Promise<void> {
    setRunningAction('defer');
    const result = await dispatch(api.endpoints.deferOutcome.initiate({ upId: up.id, body: null }, { track: false }));
    if (result.error) {
      setRunningAction(null);
      setError(getApiError(result.error));
    } else {
      onClose();
    }
  }

  return { runningAction, error, submitAnswers, deferOutcome };
}
