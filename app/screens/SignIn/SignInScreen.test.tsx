import { screen, userEvent } from '@testing-library/react-native';

import { createRefusal, renderApp, TIMEOUT, UNREACHABLE } from '@/__tests__/renderApp';
import { buildSession } from '@/__tests__/sessionFactories';

async function submitCredentials() {
  await userEvent.paste(screen.getByLabelText('E-mail or username'), 'maya.chen');
  await userEvent.paste(screen.getByLabelText('Password'), 'three blue showrooms');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('sends the typed credentials', async () => {
  const { fakeApi } = await renderApp({ user: null, responses: { signIn: buildSession() } });

  await submitCredentials();

  expect(fakeApi.getRequests('signIn').map(({ body }) => body)).toEqual([
    { auth_subject: 'maya.chen', password: 'three blue showrooms' },
  ]);
});

test("opens the role's tabs after sign-in", async () => {
  await renderApp({ user: null, responses: { signIn: buildSession() } });

  await submitCredentials();

  expect(await screen.findByLabelText('Account')).toBeOnTheScreen();
});

test('shows the refusal of an unknown account', async () => {
  const signIn = createRefusal(403, 'account_not_authorized', 'Account not authorized');
  await renderApp({ user: null, responses: { signIn } });

  await submitCredentials();

  expect(await screen.findByRole('alert', { name: 'Account not authorized' })).toBeOnTheScreen();
});

test('marks empty fields and sends nothing', async () => {
  const { fakeApi } = await renderApp({ user: null });

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Enter your e-mail or username.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('signIn')).toEqual([]);
});

test.each([
  ['a timeout', TIMEOUT, 'The server took too long to answer. Try again.'],
  ['an unreachable server', UNREACHABLE, "Can't reach the server. Check your connection and try again."],
])('explains %s and keeps the input', async (_name, signIn, expectedMessage) => {
  await renderApp({ user: null, responses: { signIn } });

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('three blue showrooms');
});

test('disables the button while the request is in flight', async () => {
  await renderApp({ user: null, responses: { signIn: () => new Promise(() => {}) } });

  await submitCredentials();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});
