import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { FakeApi } from '../../dev/fakeApi';
import { pressControl } from './interactions';
import type { UserRead } from '@/api/generated';

import { advanceTime, navigateTo } from './renderApp';
import { buildSession } from './sessionFactories';

export async function signOutRep(): Promise<void> {
  await navigateTo('Tabs', { screen: 'AccountTab' });
  await pressControl(/On this device only/);
  await userEvent.press(screen.getByLabelText('Sign out'));
  await advanceTime(100);
}

export async function signInAs(fakeApi: FakeApi, user: UserRead): Promise<void> {
  fakeApi.respond({ signIn: buildSession({ user }), getCurrentUser: user });
  fireEvent.changeText(screen.getByLabelText('E-mail or username'), user.auth_subject);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await pressControl('Sign in');
  await advanceTime(100);
}
