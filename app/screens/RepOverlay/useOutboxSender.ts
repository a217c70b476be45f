import { useEffect } from 'react';

import type { Cleanup } from '@/device/types';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectNextOutcome, selectNextUnsavedDraft } from '@/store/outboxSlice';
import { sendOutcomes, sendVisitDetails } from '@/store/sendOutbox';

const RETRY_DELAY_MS = 5_000;
const TYPING_DELAY_MS = 800;

/** Calls `send` after `initialDelayMs`, and again after each attempt until the cleanup runs. */
function startSending(send: () => Promise<unknown>, initialDelayMs: number): Cleanup {
  let isStopped = false;
  let timeout = setTimeout(runAttempt, initialDelayMs);

  async function runAttempt(): Promise<void> {
    await send();
    if (!isStopped) {
      timeout = setTimeout(runAttempt, RETRY_DELAY_MS);
    }
  }

  return () => {
    isStopped = true;
    clearTimeout(timeout);
  };
}

/** Sends the signed-in user's outbox whenever it has content and the device is online. */
export function useOutboxSender(): void {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const nextOutcome = useAppSelector((state) => selectNextOutcome(state, user.id));
  const unsavedDetails = useAppSelector((state) => selectNextUnsavedDraft(state, user.id)?.details);

  useEffect(
    () => (nextOutcome && !isOffline ? startSending(() => dispatch(sendOutcomes()), 0) : undefined),
    [dispatch, isOffline, nextOutcome],
  );

  useEffect(
    () =>
      unsavedDetails && !isOffline ? startSending(() => dispatch(sendVisitDetails()), TYPING_DELAY_MS) : undefined,
    [dispatch, isOffline, unsavedDetails],
  );
}
