import type { SessionRead } from '@/api/generated';
import type { Cleanup } from '@/device/types';

import { selectSession, sessionEnded, sessionReceived } from './authSlice';
import type { AppStore } from './createAppStore';
import { outboxReceived, selectOutbox, type OutboxState } from './outboxSlice';

/** Browser tabs share one stored session. A tab that kept a rotated refresh token would sign all of them out. */
function shareSession(store: AppStore): Cleanup {
  const channel = new BroadcastChannel('floorturn-session');
  const getSession = () => selectSession(store.getState());
  let sharedRefreshToken = getSession()?.refresh_token;

  channel.onmessage = ({ data: session }: MessageEvent<SessionRead | null>) => {
    const currentSession = getSession();
    if (currentSession && currentSession.user.id !== session?.user.id) {
      sharedRefreshToken = undefined;
      store.dispatch(sessionEnded('signedOut'));
    }
    if (session) {
      sharedRefreshToken = session.refresh_token;
      store.dispatch(sessionReceived(session));
    }
  };

  const unsubscribe = store.subscribe(() => {
    const session = getSession();
    if (session?.refresh_token !== sharedRefreshToken) {
      sharedRefreshToken = session?.refresh_token;
      channel.postMessage(session);
    }
  });

  return () => {
    unsubscribe();
    channel.close();
  };
}

/** Browser tabs share one stored outbox. A tab with an old copy would overwrite the outcomes that another queued. */
function shareOutbox(store: AppStore): Cleanup {
  const channel = new BroadcastChannel('floorturn-outbox');
  let sharedOutbox = selectOutbox(store.getState());

  channel.onmessage = ({ data: outbox }: MessageEvent<OutboxState>) => {
    sharedOutbox = outbox;
    store.dispatch(outboxReceived(outbox));
  };

  const unsubscribe = store.subscribe(() => {
    const { outcomes, drafts } = selectOutbox(store.getState());
    if (outcomes !== sharedOutbox.outcomes || drafts !== sharedOutbox.drafts) {
      sharedOutbox = { outcomes, drafts };
      channel.postMessage(sharedOutbox);
    }
  });

  return () => {
    unsubscribe();
    channel.close();
  };
}

export function shareAcrossTabs(store: AppStore): Cleanup {
  const cleanups = [shareSession(store), shareOutbox(store)];
  return () => cleanups.forEach((cleanup) => cleanup());
}
