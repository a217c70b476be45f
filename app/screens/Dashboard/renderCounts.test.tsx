import { screen } from '@testing-library/react-native';

import type { BoardRepRead } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { RepRow } from '@/components/RepRow/RepRow';
import { buildBoard, getTimestamp } from '@/__tests__/boardFactories';
import { buildManager, buildQueue } from '@/__tests__/floorFactories';
import { advanceTime, renderApp } from '@/__tests__/renderApp';
import { waitForPoll } from '@/__tests__/serverActions';

jest.mock('@/components/AppText/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/AppText/AppText').AppText),
}));
jest.mock('@/components/RepRow/RepRow', () => ({
  RepRow: jest.fn(jest.requireActual('@/components/RepRow/RepRow').RepRow),
}));

/** Renders 40 reps in the queue and 20 with a customer. */
async function renderLargeFloor() {
  const checked_in_at = getTimestamp();
  const reps = buildQueue(Array.from({ length: 60 }, (_, index) => `Rep ${index + 1}`)).map(
    (rep, index): BoardRepRead =>
      index < 40 ? { ...rep, checked_in_at } : { ...rep, state: 'with_customer', queue_position: null },
  );
  const board = buildBoard({ reps });
  const { fakeApi } = await renderApp({
    user: buildManager(),
    responses: { getBoard: board, getReportTraffic: { bucket_unit: 'hour', traffic_buckets: [] } },
  });
  await advanceTime(1_000);
  expect(screen.getAllByText(/^Rep \d+$/)).toHaveLength(60);
  jest.clearAllMocks();

  async function pollReps(mapRep: (rep: BoardRepRead, index: number) => BoardRepRead): Promise<void> {
    fakeApi.respond({ getBoard: { ...board, version: 2, reps: reps.map(mapRep) } });
    await waitForPoll();
  }
  return { pollReps };
}

function listRenderedRepNames(): string[] {
  return jest.mocked(RepRow).mock.calls.map(([props]) => props.name);
}

test('timer ticks and an unchanged poll re-render only the timers', async () => {
  await renderLargeFloor();

  await advanceTime(6_000);

  expect(screen.getAllByText(/^Checked in [67] s ago$/)).toHaveLength(40);
  expect(RepRow).not.toHaveBeenCalled();
  expect(AppText).not.toHaveBeenCalled();
});

test('an offer to the first rep re-renders only that row', async () => {
  const { pollReps } = await renderLargeFloor();

  await pollReps((rep, index) =>
    index === 0
      ? { ...rep, state: 'pending_accept', accept_deadline_at: getTimestamp(60) }
      : { ...rep, customers_ahead_count: index - 1 },
  );

  expect(listRenderedRepNames()).toEqual(['Rep 1']);
});

test('a rep who moves to another group re-renders only that row', async () => {
  const { pollReps } = await renderLargeFloor();

  await pollReps((rep, index) => (index === 45 ? { ...rep, state: 'awaiting_outcome' } : rep));

  expect(listRenderedRepNames()).toEqual(['Rep 46']);
});
