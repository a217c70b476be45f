import { screen } from '@testing-library/react-native';

import { keepScreenAwake } from '@/device/keepAwake';
import { loopSound, playSound } from '@/device/sound';
import { loopVibration } from '@/device/vibration';
import { buildQueueEvent, getTimestamp } from '@/__tests__/boardFactories';
import { FakeWebSocket } from '@/__tests__/fakeWebSocket';
import { pressControl } from '@/__tests__/interactions';
import { advanceTime, createRefusal, FakeReply, navigateTo, renderApp, TIMEOUT } from '@/__tests__/renderApp';
import {
  buildAcceptedUp,
  buildOnDeckBoard,
  buildPendingBoard,
  buildPendingUp,
  buildRepBoard,
  OUT_OF_QUEUE,
} from '@/__tests__/repFactories';
import { goOffline, publishBoard } from '@/__tests__/serverActions';

jest.mock('@/device/keepAwake');
jest.mock('@/device/sound');
jest.mock('@/device/vibration');

const stopSound = jest.fn();
const stopVibration = jest.fn();
const releaseScreen = jest.fn();

beforeEach(() => {
  jest.mocked(loopSound).mockReturnValue(stopSound);
  jest.mocked(loopVibration).mockReturnValue(stopVibration);
  jest.mocked(keepScreenAwake).mockReturnValue(releaseScreen);
});

describe('a new up', () => {
  test('it rings and vibrates', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildRepBoard() } });

    await publishBoard(fakeApi, buildPendingBoard());

    expect(jest.mocked(loopSound).mock.calls).toEqual([['upAlert', expect.any(Number)]]);
    expect(loopVibration).toHaveBeenCalledTimes(1);
    expect(stopSound).not.toHaveBeenCalled();
  });

  test('it interrupts another screen and its open panel', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildRepBoard() } });
    await navigateTo('Tabs', { screen: 'AccountTab' });
    await pressControl(/On this device only/);

    await publishBoard(fakeApi, buildPendingBoard());

    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel', includeHiddenElements: true })).toBeNull();
  });

  test('it arrives by polling while the socket is blocked', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildRepBoard() } });
    await FakeWebSocket.getLatest().closeFromServer(1006);
    fakeApi.respond({ getBoard: buildPendingBoard() });

    await advanceTime(5_100);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  test('accepting stops the sound and the vibration', async () => {
    await renderApp({ responses: { getBoard: buildPendingBoard(), acceptUp: buildAcceptedUp() } });

    await pressControl('Accept');

    expect(stopSound).toHaveBeenCalledTimes(1);
    expect(stopVibration).toHaveBeenCalledTimes(1);
  });

  test('it stops at the deadline without word from the server', async () => {
    const up = buildPendingUp({ accept_deadline_at: getTimestamp(15) });
    const { fakeApi } = await renderApp({ responses: { getBoard: buildPendingBoard(up) } });
    await goOffline(fakeApi);

    await advanceTime(11_000);

    expect(stopSound).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Time ran out')).toBeOnTheScreen();
  });

  test("the countdown follows the server's clock when the device is 10 minutes ahead", async () => {
    const up = buildPendingUp({ assigned_at: getTimestamp(-600), accept_deadline_at: getTimestamp(-540) });
    const getBoard = new FakeReply(200, buildPendingBoard(up), { 'x-server-time': getTimestamp(-600) });

    await renderApp({ responses: { getBoard } });

    expect(screen.getByRole('timer', { name: /^(59|60) seconds left$/ })).toBeOnTheScreen();
  });

  test('a disabled rep returns to Sign-in in silence', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildPendingBoard() } });
    const refusal = createRefusal(401, 'unauthenticated', 'Sign in again.');
    fakeApi.respond({ getBoard: refusal, refreshSession: refusal });

    await FakeWebSocket.getLatest().closeFromServer(4401);
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(stopSound).toHaveBeenCalledTimes(1);
  });
});

describe('notices', () => {
  const SKIP_SENTENCE = 'You were skipped for not accepting a walk-in in time';

  async function renderSkippedRep(event = buildQueueEvent({ kind: 'skip', visit_type: 'walk_in' })) {
    const listQueueEvents = { items: [event], next_cursor: null };
    const app = await renderApp({ responses: { getBoard: buildRepBoard(), listQueueEvents } });
    await publishBoard(app.fakeApi, buildOnDeckBoard({ version: 3, notice_event_id: event.id }));
    return app;
  }

  test('moving up to next in line chimes', async () => {
    const { fakeApi } = await renderApp({ responses: { getBoard: buildOnDeckBoard() } });

    await publishBoard(fakeApi, buildRepBoard());

    expect(jest.mocked(playSound).mock.calls).toEqual([['chime']]);
  });

  test('opening the app as next in line is silent', async () => {
    await renderApp({ responses: { getBoard: buildRepBoard() } });

    expect(playSound).not.toHaveBeenCalled();
  });

  test('a skip is explained on Home', async () => {
    await renderSkippedRep();

    expect(screen.getByText(SKIP_SENTENCE)).toBeOnTheScreen();
  });

  test("a move is explained with the manager's reason", async () => {
    const manager = { actor_id: 'manager-1', actor_name: 'Jordan Lee' };

    await renderSkippedRep(buildQueueEvent({ kind: 'reorder', position_after: 2, reason: 'Arrived late', ...manager }));

    expect(screen.getByText(/Jordan Lee moved you.*Arrived late/)).toBeOnTheScreen();
  });

  test("the rep's own action gets no notice", async () => {
    await renderSkippedRep(buildQueueEvent({ kind: 'skip', actor_id: 'user-1' }));

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  test('a dismissed notice stays dismissed after a restart', async () => {
    const { restartApp } = await renderSkippedRep();
    await pressControl('Dismiss');

    await restartApp();

    expect(screen.queryByText(SKIP_SENTENCE)).toBeNull();
  });

  test('a failed lookup is retried', async () => {
    const getBoard = buildOnDeckBoard({ notice_event_id: 'event-1' });
    const { fakeApi } = await renderApp({ responses: { getBoard, listQueueEvents: TIMEOUT } });
    await advanceTime(100);
    const items = [buildQueueEvent({ kind: 'skip', visit_type: 'walk_in' })];
    fakeApi.respond({ listQueueEvents: { items, next_cursor: null } });

    await advanceTime(5_100);

    expect(screen.getByText(SKIP_SENTENCE)).toBeOnTheScreen();
  });
});

test('the screen stays awake until the rep is off', async () => {
  const { fakeApi } = await renderApp({ responses: { getBoard: buildRepBoard() } });

  await publishBoard(fakeApi, buildRepBoard({ ...OUT_OF_QUEUE, state: 'off' }));

  expect(keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(releaseScreen).toHaveBeenCalledTimes(1);
});
