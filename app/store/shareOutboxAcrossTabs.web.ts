import type { Cleanup } from '@/device/types';

import type { AppStore } from './createAppStore';
import { outboxReceived, selectOutbox, type OutboxState } from './outboxSlice';

/** Browser tabs share one stored outbox. A tab with an old copy would overwrite the outcomes that another queued. */
export function shareOutboxAcrossTabs(store: AppStore): Cleanup {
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
