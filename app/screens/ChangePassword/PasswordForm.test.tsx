import { screen, userEvent } from '@testing-library/react-native';

import { createRefusal, renderApp } from '@/__tests__/renderApp';
import { buildSession, buildUser } from '@/__tests__/sessionFactories';

const newUser = buildUser({ must_change_password: true });

async function submitPasswords(newPassword: string, confirmation = newPassword) {
  await userEvent.paste(screen.getByLabelText(/^(Temporary|Current) password$/), 'issued-password');
  await userEvent.paste(screen.getByLabelText('New password'), newPassword);
  await userEvent.paste(screen.getByLabelText('Repeat new password'), confirmation);
  await userEvent.press(screen.getByRole('button', { name: 'Save password' }));
}

test('a user with a temporary password loads no data', async () => {
  const { fakeApi } = await renderApp({ user: newUser });

  expect(screen.getByRole('heading', { name: 'Choose your password' })).toBeOnTheScreen();
  expect(fakeApi.requests).toEqual([]);
});

test('replacing the temporary password opens the app', async () => {
  await renderApp({ user: newUser, responses: { changePassword: buildSession(), getCurrentUser: buildUser() } });

  await submitPasswords('three blue showrooms');

  expect(await screen.findByLabelText('Account')).toBeOnTheScreen();
});

test.each([
  ['a short password', 'too short', 'too short', 'Use 10 to 128 characters.'],
  ['a different confirmation', 'three blue showrooms', 'three red showrooms', "The two passwords don't match."],
])('refuses %s without a request', async (_name, newPassword, confirmation, expectedMessage) => {
  const { fakeApi } = await renderApp({ user: newUser });

  await submitPasswords(newPassword, confirmation);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(fakeApi.getRequests('changePassword')).toEqual([]);
});

test("shows the server's message at the field", async () => {
  const fields = { current_password: 'This is not your current password.' };
  await renderApp({ user: newUser, responses: { changePassword: createRefusal(422, 'invalid', 'Invalid', fields) } });

  await submitPasswords('three blue showrooms');

  expect(await screen.findByHintText('This is not your current password.')).toHaveAccessibleName('Temporary password');
});

test('a voluntary change is confirmed', async () => {
  await renderApp({ route: ['ChangePassword'], responses: { changePassword: buildSession() } });

  await submitPasswords('three blue showrooms');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});
