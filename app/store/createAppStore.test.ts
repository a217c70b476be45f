import { api } from '@/api/generated';
import { buildSession, buildStore, buildUser } from '@/__tests__/sessionFactories';
import { getServerNow } from '@/utils/serverClock';

import { createRefusal, FakeApi, FakeReply, TIMEOUT, UNREACHABLE } from '../../dev/fakeApi';
import type { FakeResponses, RecordedRequest } from '../../dev/fakeApi';
import { sessionEnded, sessionReceived } from './authSlice';
import { createAppStore } from './createAppStore';

const UNAUTHORIZED = createRefusal(401, 'unauthorized', 'Sign in again.');
const refreshedSession = buildSession({ access_token: 'access-2', refresh_token: 'refresh-2' });

function createSignedInStore(responses: FakeResponses) {
  const fakeApi = new FakeApi();
  fakeApi.respond(responses);
  const store = createAppStore('https://api.test', fakeApi.adapter);
  store.dispatch(sessionReceived(buildSession()));
  const listStores = () => store.dispatch(api.endpoints.listStores.initiate(undefined, { forceRefetch: true }));
  return { store, fakeApi, listStores };
}

function requireRefreshedToken<Result>(result: Result) {
  return ({ headers }: RecordedRequest) => (headers.Authorization === 'Bearer access-2' ? result : UNAUTHORIZED);
}

describe('session', () => {
  test('parallel 401s cause one refresh, and both requests succeed', async () => {
    const { store, fakeApi, listStores } = createSignedInStore({
      listStores: requireRefreshedToken([buildStore()]),
      getCurrentUser: requireRefreshedToken(buildUser()),
      refreshSession: refreshedSession,
    });

    const results = await Promise.all([listStores(), store.dispatch(api.endpoints.getCurrentUser.initiate())]);

    expect(results.map(({ isSuccess }) => isSuccess)).toEqual([true, true]);
    expect(fakeApi.getRequests('refreshSession')).toHaveLength(1);
  });

  test('a 401 from the refresh ends the session and clears its data', async () => {
    const { store, fakeApi, listStores } = createSignedInStore({ listStores: [buildStore()] });
    await listStores();
    fakeApi.respond({ listStores: UNAUTHORIZED, refreshSession: UNAUTHORIZED });

    await listStores();

    expect(store.getState().auth).toEqual({ session: null, hasSessionExpired: true });
    expect(JSON.stringify(store.getState())).not.toContain('Northgate');
  });

  test('a network error during the refresh keeps the session', async () => {
    const { store, listStores } = createSignedInStore({ listStores: UNAUTHORIZED, refreshSession: UNREACHABLE });

    const { error } = await listStores();

    expect(error).toMatchObject({ code: 'unreachable' });
    expect(store.getState().auth.session).toEqual(buildSession());
  });

  test('a request is not retried as the user who signed in meanwhile', async () => {
    const { store, fakeApi, listStores } = createSignedInStore({
      listStores: UNAUTHORIZED,
      refreshSession: () => {
        store.dispatch(sessionReceived(buildSession({ refresh_token: 'other', user: buildUser({ id: 'user-2' }) })));
        return refreshedSession;
      },
    });

    await listStores();

    expect(fakeApi.getRequests('listStores')).toHaveLength(1);
  });

  test('a refresh that completes after sign-out does not restore the session', async () => {
    const { store, listStores } = createSignedInStore({
      listStores: UNAUTHORIZED,
      refreshSession: () => {
        store.dispatch(sessionEnded('signedOut'));
        return refreshedSession;
      },
    });

    await listStores();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().auth.session).toBeNull();
  });
});

describe('connection', () => {
  test.each([
    ['a network error', UNREACHABLE, { status: 'ok' as const }, false],
    ['a timeout while the health route answers', TIMEOUT, { status: 'ok' as const }, true],
    ['a timeout of the health route too', TIMEOUT, TIMEOUT, false],
    ["a proxy's 502", new FakeReply(502, '', { 'x-server-time': '' }), { status: 'ok' as const }, false],
    ["the API's own 503", createRefusal(503, 'unavailable', 'Try again.'), { status: 'ok' as const }, true],
  ])('isOnline after %s', async (_name, reply, getHealth, expectedIsOnline) => {
    const { store, listStores } = createSignedInStore({ listStores: reply, getHealth });

    await listStores();
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().connection.isOnline).toBe(expectedIsOnline);
  });
});

describe('responses', () => {
  test('a 304 keeps the identity of the cached data', async () => {
    const { listStores } = createSignedInStore({
      listStores: ({ headers }) =>
        headers['If-None-Match'] === '"1"' ? new FakeReply(304) : new FakeReply(200, [buildStore()], { etag: '"1"' }),
    });
    const firstResult = await listStores();

    const secondResult = await listStores();

    expect(secondResult.data).toBe(firstResult.data);
  });

  test('a response with an ETag is revalidated with it', async () => {
    const { fakeApi, listStores } = createSignedInStore({ listStores: new FakeReply(200, [], { etag: '"1"' }) });
    await listStores();

    await listStores();

    expect(fakeApi.requests.map(({ headers }) => headers['If-None-Match'])).toEqual([undefined, '"1"']);
  });

  test("the clock follows the server's time header", async () => {
    const headers = { 'x-server-time': '2027-03-01T10:00:00.000Z' };
    const { listStores } = createSignedInStore({ listStores: new FakeReply(200, [], headers) });

    await listStores();

    expect(getServerNow()).toBe(Date.parse('2027-03-01T10:00:00.000Z'));
  });
});
