import type { SessionRead } from '@/api/generated';
import type { Cleanup } from '@/device/types';

import { selectSession, sessionEnded, sessionReceived } from './authSlice';
import type { AppStore } from './createAppStore';

/** Browser tabs share one stored session. A tab that kept a rotated refresh token would sign all of them out. */
export function shareSessionAcrossTabs(store: AppStore): Cleanup {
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
