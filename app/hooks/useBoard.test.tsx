import { renderHook, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { FakeApi, type FakeResponses } from '../../dev/fakeApi';
import { sessionEnded, sessionReceived } from '@/store/authSlice';
import { createAppStore } from '@/store/createAppStore';
import { buildBoard, buildBoardRep } from '@/__tests__/boardFactories';
import { FakeWebSocket, installFakeWebSocket } from '@/__tests__/fakeWebSocket';
import { advanceTime, createRefusal, FakeReply } from '@/__tests__/renderApp';
import { buildSession } from '@/__tests__/sessionFactories';

import { useBoard } from './useBoard';

async function renderBoard(responses: FakeResponses = { getBoard: buildBoard() }) {
  installFakeWebSocket();
  const fakeApi = new FakeApi();
  fakeApi.respond(responses);
  const store = createAppStore('https://api.test', fakeApi.adapter);
  store.dispatch(sessionReceived(buildSession()));
  const onRender = jest.fn();
  const { result } = renderHook(
    () => {
      onRender();
      // A second subscriber, as when two screens are mounted.
      useBoard('store-1');
      return useBoard('store-1');
    },
    { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );
  await advanceTime(100);
  return { fakeApi, store, result, onRender };
}

async function signalBoardChange() {
  await FakeWebSocket.getLatest().signalBoardChange();
  await advanceTime(100);
}

describe('polling', () => {
  test('subscribers share one request every 5 s', async () => {
    const { fakeApi } = await renderBoard();

    await advanceTime(10_100);

    expect(fakeApi.getRequests('getBoard')).toHaveLength(3);
  });

  test('a 304 re-renders nothing', async () => {
    const { fakeApi, onRender } = await renderBoard({ getBoard: new FakeReply(200, buildBoard(), { etag: '"1"' }) });
    fakeApi.respond({ getBoard: new FakeReply(304) });
    onRender.mockClear();

    await advanceTime(5_100);

    expect(fakeApi.getRequests('getBoard')[1]?.headers['If-None-Match']).toBe('"1"');
    expect(onRender).not.toHaveBeenCalled();
  });

  test('an unchanged row keeps its identity when its index changes', async () => {
    const luis = buildBoardRep({ user_id: 'user-2' });
    const { fakeApi, result } = await renderBoard({ getBoard: buildBoard({ reps: [buildBoardRep(), luis] }) });
    const previousRow = result.current.board?.reps[1];
    fakeApi.respond({ getBoard: buildBoard({ version: 2, reps: [luis] }) });

    await advanceTime(5_100);

    expect(result.current.board?.reps[0]).toBe(previousRow);
  });

  test('a late response does not replace a newer board', async () => {
    const { fakeApi, result } = await renderBoard({ getBoard: buildBoard({ version: 8 }) });
    fakeApi.respond({ getBoard: buildBoard({ version: 7 }) });

    await advanceTime(5_100);

    expect(result.current.board?.version).toBe(8);
  });

  test('a lower version that outlasts the request timeout is accepted', async () => {
    const { fakeApi, result } = await renderBoard({ getBoard: buildBoard({ version: 8 }) });
    fakeApi.respond({ getBoard: buildBoard({ version: 2 }) });

    await advanceTime(15_500);

    expect(result.current.board?.version).toBe(2);
  });

  test('the board is dropped when access to the store ends', async () => {
    const { fakeApi, result } = await renderBoard();
    fakeApi.respond({ getBoard: createRefusal(404, 'not_found', 'Store not found.') });

    await advanceTime(5_100);

    expect(result.current.board).toBeUndefined();
  });
});

describe('the socket', () => {
  test('subscribers share one socket, which authenticates in its first message', async () => {
    await renderBoard();

    await FakeWebSocket.getLatest().acceptConnection();

    expect(FakeWebSocket.instances).toMatchObject([
      { url: 'wss://api.test/board/updates', sentMessages: [{ access_token: 'access-1', store_id: 'store-1' }] },
    ]);
  });

  test('a signal fetches the board at once', async () => {
    const { fakeApi, result } = await renderBoard();
    fakeApi.respond({ getBoard: buildBoard({ version: 2 }) });

    await signalBoardChange();

    expect(result.current.board?.version).toBe(2);
  });

  test('signals during a request cause one more request', async () => {
    const { fakeApi, result } = await renderBoard();
    fakeApi.respond({ getBoard: () => new Promise((resolve) => setTimeout(() => resolve(buildBoard()), 1_000)) });
    await signalBoardChange();
    fakeApi.respond({ getBoard: buildBoard({ version: 3 }) });

    await signalBoardChange();
    await signalBoardChange();
    await advanceTime(1_000);

    expect(result.current.board?.version).toBe(3);
    expect(fakeApi.getRequests('getBoard')).toHaveLength(3);
  });

  test('the reconnection delay grows after each failure', async () => {
    await renderBoard();
    for (const delayMs of [500, 1_000]) {
      await FakeWebSocket.getLatest().closeFromServer(1006);
      await advanceTime(delayMs);
    }

    await FakeWebSocket.getLatest().closeFromServer(1006);
    await advanceTime(999);

    expect(FakeWebSocket.instances).toHaveLength(3);
  });

  test('close code 4401 reconnects with a refreshed token', async () => {
    const { fakeApi } = await renderBoard();
    fakeApi.respond({
      getBoard: ({ headers }) =>
        headers.Authorization === 'Bearer access-2' ? buildBoard() : createRefusal(401, 'unauthenticated', 'Sign in.'),
      refreshSession: buildSession({ access_token: 'access-2', refresh_token: 'refresh-2' }),
    });

    await FakeWebSocket.getLatest().closeFromServer(4401);
    await advanceTime(600);
    await FakeWebSocket.getLatest().acceptConnection();

    expect(FakeWebSocket.instances[1]?.sentMessages).toEqual([{ access_token: 'access-2', store_id: 'store-1' }]);
  });

  test('it closes when the session ends', async () => {
    const { store } = await renderBoard();
    await FakeWebSocket.getLatest().acceptConnection();

    screen.unmount();
    store.dispatch(sessionEnded('signedOut'));
    await advanceTime(20_000);

    expect(FakeWebSocket.instances).toMatchObject([{ readyState: 3 }]);
  });
});
