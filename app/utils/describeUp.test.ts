import '@/locales';
import { buildBoard, buildBoardRep, buildUp } from '@/__tests__/boardFactories';

import { describeWaitCause } from './describeUp';

describe('a customer who waits for an absent rep with a pending outcome', () => {
  const rep = buildBoardRep({ state: 'off', pending_outcome_count: 1 });
  const up = buildUp({ state: 'unassigned', reserved_rep_id: rep.user_id });

  test('also waits for the outcome when it blocks the next up', () => {
    const board = buildBoard({ reps: [rep], block_on_pending_outcome: true });

    expect(describeWaitCause(up, board)).toMatch(/on checking in\. They have an outcome to log first\.$/);
  });

  test('waits only for the check-in otherwise', () => {
    const board = buildBoard({ reps: [rep], block_on_pending_outcome: false });

    expect(describeWaitCause(up, board)).toMatch(/on checking in\.$/);
  });
});
