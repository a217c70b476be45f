import '@/locales';

import { buildQueueEvent } from '@/__tests__/boardFactories';

import { describeEvent, describePositionChange } from './describeEvent';

const MANAGER = { actor_id: 'manager-1', actor_name: 'Jordan Lee' };
const REP = { actor_id: 'user-1', actor_name: 'Maya Chen' };

describe('describeEvent', () => {
  test.each([
    [{ kind: 'check_in', ...REP }, 'Maya Chen checked in'],
    [{ kind: 'check_in', ...MANAGER }, 'Maya Chen checked in, entered by Jordan Lee'],
    [{ kind: 'skip', visit_type: 'walk_in' }, 'Maya Chen was skipped for not accepting a walk-in in time'],
    [
      { kind: 'skip', visit_type: 'walk_in', ...REP },
      'Maya Chen was skipped for leaving the queue while offered a walk-in',
    ],
    [{ kind: 'outcome', is_sold: true, ...REP }, 'Maya Chen logged a sale'],
    [{ kind: 'arrive', visit_type: 'appointment', ...MANAGER }, 'Jordan Lee logged an appointment for Maya Chen'],
    [{ kind: 'unserved', visit_type: 'be_back' }, 'The day ended with a be-back unserved'],
    [
      { kind: 'reorder', position_after: 1, reason: 'Covered a <delivery> & {{rep}}', ...MANAGER },
      'Jordan Lee moved Maya Chen to #1: “Covered a <delivery> & {{rep}}”',
    ],
  ] as const)('describes %j', (overrides, expectedSentence) => {
    expect(describeEvent(buildQueueEvent(overrides), 'viewer-1')).toBe(expectedSentence);
  });

  test('addresses the viewer as the subject', () => {
    const event = buildQueueEvent({ kind: 'assign', visit_type: 'walk_in' });

    expect(describeEvent(event, 'user-1')).toBe('You were offered a walk-in');
  });

  test('addresses the viewer as the object', () => {
    const event = buildQueueEvent({ kind: 'remove', reason: 'In a meeting', ...MANAGER });

    expect(describeEvent(event, 'user-1')).toBe('Jordan Lee removed you from the floor: “In a meeting”');
  });
});

describe('describePositionChange', () => {
  test.each([
    [{ viewer_position_before: 1, viewer_position_after: 2 }, 'You went from #1 to #2'],
    [{ viewer_position_after: 4 }, 'You joined the queue at #4'],
    [{ viewer_position_before: 1 }, 'You left the queue from #1'],
    [{ position_before: 1, position_after: 3 }, 'Maya Chen went from #1 to #3'],
    [{ position_before: 2, position_after: 2 }, null],
  ])('describes %j', (overrides, expectedText) => {
    expect(describePositionChange(buildQueueEvent(overrides))).toBe(expectedText);
  });
});
