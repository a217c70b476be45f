import { screen, userEvent } from '@testing-library/react-native';

import { pressControl, submitResult } from '@/__tests__/interactions';
import { advanceTime, navigateTo, renderApp } from '@/__tests__/renderApp';
import { buildAwaitingBoard } from '@/__tests__/repFactories';
import { goOffline } from '@/__tests__/serverActions';

const openAccount = () => navigateTo('Tabs', { screen: 'AccountTab' });

async function signOut() {
  await userEvent.press(screen.getByRole('button', { name: /On this device only/ }));
  await userEvent.press(await screen.findByLabelText('Sign out'));
}

test('the chosen appearance survives a restart', async () => {
  const { restartApp } = await renderApp();
  await openAccount();
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await restartApp();

  await openAccount();
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('signing out revokes the refresh token', async () => {
  const { fakeApi } = await renderApp();
  await openAccount();

  await signOut();

  expect(fakeApi.getRequests('signOut').map(({ body }) => body)).toEqual([{ refresh_token: 'refresh-1' }]);
});

test('signing out offline still removes the stored session', async () => {
  const { fakeApi, restartApp } = await renderApp();
  await openAccount();
  fakeApi.isUnreachable = true;

  await signOut();

  await restartApp();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the sign-out confirmation warns of an unsent outcome', async () => {
  const { fakeApi } = await renderApp({ responses: { getBoard: buildAwaitingBoard() } });
  await goOffline(fakeApi);
  await submitResult('Sold');
  await openAccount();

  await pressControl(/On this device only/);

  expect(screen.getByText(/^1 outcome hasn't been sent/)).toBeOnTheScreen();
});

test('a cold start offline keeps the session and disables the password change', async () => {
  const { fakeApi, restartApp } = await renderApp();
  fakeApi.isUnreachable = true;

  await restartApp();

  await openAccount();
  expect(screen.getByRole('button', { name: /Change password/ })).toBeDisabled();
});

test('the password change is enabled again when the server returns', async () => {
  const { fakeApi, restartApp } = await renderApp();
  fakeApi.isUnreachable = true;
  await restartApp();
  await openAccount();

  fakeApi.isUnreachable = false;
  await advanceTime(3_000);

  expect(screen.getByRole('button', { name: /Change password/ })).toBeEnabled();
});
