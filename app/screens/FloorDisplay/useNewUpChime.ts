import { useEffect, useRef } from 'react';

import type { BoardRead } from '@/api/generated';
import { playSound } from '@/device/sound';

function listOfferKeys(board: BoardRead): string[] {
  return board.reps.filter((rep) => rep.accept_deadline_at).map((rep) => `${rep.user_id} ${rep.accept_deadline_at}`);
}

/** Chimes when a rep is offered a customer, or another customer starts to wait. The first board is silent. */
export function useNewUpChime(board: BoardRead | undefined): void {
  const previousBoard = useRef(board);

  useEffect(() => {
    const previous = previousBoard.current;
    previousBoard.current = board;
    if (!board || previous?.store_id !== board.store_id) {
      return;
    }
    const previousOfferKeys = listOfferKeys(previous);
    const hasNewOffer = listOfferKeys(board).some((key) => !previousOfferKeys.includes(key));
    if (hasNewOffer || board.waiting_count > previous.waiting_count) {
      playSound('chime');
    }
  }, [board]);
}
