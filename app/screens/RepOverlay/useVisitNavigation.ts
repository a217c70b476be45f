import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { RepFloor } from '@/hooks/useRepFloor';
import type { RepStackParams } from '@/navigation/features/rep';
import { navigationRef } from '@/navigation/navigationRef';
import { useAppSelector } from '@/store/hooks';
import { selectOutboxOutcomes } from '@/store/outboxSlice';

/** Home goes underneath, so that the rep sees their new position when the visit ends. */
function openOverHome(name: keyof RepStackParams, upId: string): void {
  const route = navigationRef.getCurrentRoute();
  const isOpen = route?.name === name && (route.params as RepStackParams[typeof name]).upId === upId;
  if (!isOpen) {
    navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true });
    navigationRef.navigate(name, { upId });
  }
}

/** Opens the screen of the rep's current visit once per step, and after a restart. The rep may then leave it. */
export function useVisitNavigation({ acceptedUp, finishedUp, isLive, error }: RepFloor): void {
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const outboxOutcomes = useAppSelector((state) => selectOutboxOutcomes(state, user.id));
  // The persisted board may be old, so it counts only when no live one can be fetched.
  const isSettled = isLive || isOffline || !!error;
  const isSubmitted = outboxOutcomes.some(({ upId }) => upId === finishedUp?.id);
  const acceptedUpId = isSettled ? acceptedUp?.id : undefined;
  const finishedUpId = isSettled && !isSubmitted ? finishedUp?.id : undefined;

  useEffect(() => {
    if (acceptedUpId) {
      openOverHome('InVisit', acceptedUpId);
    }
  }, [acceptedUpId]);

  useEffect(() => {
    // In-Visit replaces itself with the form.
    if (finishedUpId && navigationRef.getCurrentRoute()?.name !== 'InVisit') {
      openOverHome('OutcomeForm', finishedUpId);
    }
  }, [finishedUpId]);
}
