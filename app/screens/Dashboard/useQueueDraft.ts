import { useState } from 'react';

import type { BoardRepRead } from '@/api/generated';
import { moveItem } from '@/utils/moveItem';

interface QueueDraft {
  rep: BoardRepRead;
  toIndex: number;
  /** The queue that the manager saw when making the move. */
  originalQueue: BoardRepRead[];
}

export interface QueueMove {
  rep: BoardRepRead;
  fromIndex: number;
  toIndex: number;
  reorderedQueue: BoardRepRead[];
}

function getMemberKey(queue: BoardRepRead[]): string {
  return queue
    .map((rep) => rep.user_id)
    .sort()
    .join();
}

/**
 * The move applies to `liveQueue` while its members are unchanged, so that saving does not undo a skip that happened
 * meanwhile. Otherwise it keeps the original members, and the server refuses it with 409.
 */
function applyDraft({ rep, toIndex, originalQueue }: QueueDraft, liveQueue: BoardRepRead[]): QueueMove {
  const queue = getMemberKey(liveQueue) === getMemberKey(originalQueue) ? liveQueue : originalQueue;
  const fromIndex = queue.findIndex(({ user_id }) => user_id === rep.user_id);
  return { rep, fromIndex, toIndex, reorderedQueue: moveItem(queue, fromIndex, toIndex) };
}

/** Holds one rep's unsaved move while the manager gives a reason. */
export function useQueueDraft(liveQueue: BoardRepRead[]) {
  const [draft, setDraft] = useState<QueueDraft | null>(null);
  return {
    move: draft && applyDraft(draft, liveQueue),
    startMove: setDraft,
    setTargetIndex: (toIndex: number) => setDraft(draft && { ...draft, toIndex }),
    discardMove: () => setDraft(null),
  };
}
