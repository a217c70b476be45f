import type { Role } from '@/api/generated';
import { advanceTime, renderApp } from '@/__tests__/renderApp';
import { buildRepBoard } from '@/__tests__/repFactories';
import { signOutRep } from '@/__tests__/sessionActions';
import { buildSession, buildUser } from '@/__tests__/sessionFactories';

const dependencies = { getPushToken: () => Promise.resolve('device-token') };

function renderWithPushToken(role: Role = 'rep') {
  const refreshSession = buildSession({ access_token: 'access-2', refresh_token: 'refresh-2' });
  const responses = { getBoard: buildRepBoard(), updatePushToken: undefined, refreshSession };
  return renderApp({ user: buildUser({ role }), dependencies, responses });
}

test.each(['rep', 'store_manager'] as const)('a %s registers the token once', async (role) => {
  const { fakeApi } = await renderWithPushToken(role);

  expect(fakeApi.getRequests('updatePushToken').map(({ body }) => body)).toEqual([{ token: 'device-token' }]);
});

test('a failed registration is retried on reconnection', async () => {
  const updatePushToken = jest.fn();
  const { fakeApi, restartApp } = await renderApp({ dependencies, responses: { updatePushToken } });
  fakeApi.isUnreachable = true;
  await restartApp();
  updatePushToken.mockClear();

  fakeApi.isUnreachable = false;
  await advanceTime(3_100);
  await advanceTime(100);

  expect(updatePushToken).toHaveBeenCalledTimes(1);
});

test('sign-out unregisters the token and then revokes the session', async () => {
  const { fakeApi } = await renderWithPushToken();

  await signOutRep();

  expect(fakeApi.requests.slice(-2)).toMatchObject([
    { endpointName: 'updatePushToken', body: { token: null }, headers: { Authorization: 'Bearer access-2' } },
    { endpointName: 'signOut', body: { refresh_token: 'refresh-2' } },
  ]);
});

test("a device without a token provider leaves the phone's token alone", async () => {
  const { fakeApi } = await renderApp();

  await signOutRep();

  expect(fakeApi.getRequests('updatePushToken')).toEqual([]);
});
