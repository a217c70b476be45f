import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/generated';
import { showToast } from '@/components/Toast/showToast';
import type { ToastProps } from '@/components/Toast/Toast';
import { showBackgroundNotification } from '@/device/notifications';
import { playSound } from '@/device/sound';
import type { Cleanup } from '@/device/types';
import { vibrateOnce } from '@/device/vibration';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { RepFloor } from '@/hooks/useRepFloor';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { noticeReceived, selectNoticeEventId } from '@/store/noticeSlice';
import { describeEvent, describePositionChange } from '@/utils/describeEvent';
import { getServerNow } from '@/utils/serverClock';

import { isHomeFocused } from './isHomeFocused';

/** An older event still shows on Home, but without a sound. */
const MAX_ANNOUNCED_AGE_MS = 60_000;
const LOOKUP_RETRY_DELAY_MS = 5_000;

function announceNotice(toast: ToastProps): Cleanup | undefined {
  playSound('chime');
  vibrateOnce();
  if (!isHomeFocused()) {
    showToast(toast);
  }
  return showBackgroundNotification?.({ title: toast.title, body: toast.message ?? '', tag: 'turn-notice' });
}

/** Announces moving up to next in line, but not becoming next through the rep's own check-in or outcome. */
function useNextInLineNotice({ board, rep, isLive }: RepFloor): void {
  const { t } = useTranslation();
  const isEligible = isLive && !!rep?.is_eligible;
  const isNext = isEligible && board?.next_rep_id === rep?.user_id;
  const wasWaiting = useRef(false);

  useEffect(() => {
    const hasMovedUp = wasWaiting.current && isNext;
    wasWaiting.current = isEligible && !isNext;
    return hasMovedUp
      ? announceNotice({ icon: 'bell-ring', title: t('rep.status.next'), message: t('rep.status.nextMessage') })
      : undefined;
  }, [isEligible, isNext, t]);
}

/** Looks up the board's notice event, stores it for Home and announces it. */
function useEventNotice({ board, isLive }: RepFloor): void {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const knownEventId = useAppSelector(selectNoticeEventId);
  const storeId = board?.store_id;
  const eventId = isLive && board?.notice_event_id !== knownEventId ? board?.notice_event_id : null;

  useEffect(() => {
    if (!storeId || !eventId) {
      return undefined;
    }
    let isCancelled = false;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    const lookUpEvent = async (): Promise<void> => {
      const argument = { store: storeId };
      // A request that is already running may have read the events too early.
      await dispatch(api.util.getRunningQueryThunk('listQueueEvents', argument));
      const { data: page, isSuccess } = await dispatch(
        api.endpoints.listQueueEvents.initiate(argument, { subscribe: false, forceRefetch: true }),
      );
      if (isCancelled) {
        return;
      }
      if (!isSuccess) {
        retryTimeout = setTimeout(lookUpEvent, LOOKUP_RETRY_DELAY_MS);
        return;
      }
      const event = page.items.find(({ id, actor_id }) => id === eventId && actor_id !== userId) ?? null;
      dispatch(noticeReceived({ eventId, event }));
      if (event && getServerNow() - Date.parse(event.at) < MAX_ANNOUNCED_AGE_MS) {
        const message = describePositionChange(event) ?? undefined;
        announceNotice({ tone: 'warning', title: describeEvent(event, userId), message });
      }
    };

    void lookUpEvent();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimeout);
    };
  }, [dispatch, eventId, storeId, userId]);
}

export function useTurnNotices(floor: RepFloor): void {
  useNextInLineNotice(floor);
  useEventNotice(floor);
}
