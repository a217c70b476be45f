import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { FakeApi, type FakeResponses } from '../../dev/fakeApi';
import type { UserRead } from '@/api/generated';
import { App } from '@/App';
import type { AppDependencies } from '@/hooks/useAppDependencies';
import { navigationRef } from '@/navigation/navigationRef';
import type { StackParams } from '@/navigation/types';

import { installFakeWebSocket } from './fakeWebSocket';
import { buildSession, buildStore, buildUser } from './sessionFactories';

export { createRefusal, FakeReply, TIMEOUT, UNREACHABLE } from '../../dev/fakeApi';

const STORAGE_KEY = 'persist:floorturn';
/** Long enough for redux-persist's writes and RTK Query's batched notifications. */
const SETTLE_TIME_MS = 100;

type Route = { [Name in keyof StackParams]: [name: Name, params?: StackParams[Name]] }[keyof StackParams];

interface RenderAppOptions {
  /** The user of the stored session. Defaults to a rep; null starts signed out. */
  user?: UserRead | null;
  responses?: FakeResponses;
  /** Opened on top of the user's start screen. */
  route?: Route;
  dependencies?: Partial<AppDependencies>;
}

async function storeSession(user: UserRead): Promise<void> {
  const auth = JSON.stringify({ session: buildSession({ user }), hasSessionExpired: false });
  const _persist = JSON.stringify({ version: 1, rehydrated: true });
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ auth, _persist }));
}

/** Timers are fake in every test: this runs those that are due within `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Two steps, because the effects of the first responses may send requests of their own. */
export async function settleRequests(): Promise<void> {
  await advanceTime(SETTLE_TIME_MS);
  await advanceTime(SETTLE_TIME_MS);
}

export async function navigateTo(...[name, params]: Route): Promise<void> {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } }));
  await advanceTime(SETTLE_TIME_MS);
}

/** Renders the whole app against a `FakeApi`, from empty device storage. */
export async function renderApp({ user = buildUser(), responses, route, dependencies }: RenderAppOptions = {}) {
  const fakeApi = new FakeApi();
  fakeApi.respond({
    getHealth: { status: 'ok' },
    getCurrentUser: user ?? buildUser(),
    listStores: [buildStore()],
    signOut: undefined,
    ...responses,
  });

  async function mountApp(): Promise<void> {
    render(<App apiUrl="https://api.test" httpAdapter={fakeApi.adapter} {...dependencies} />);
    await advanceTime(0);
    await advanceTime(SETTLE_TIME_MS);
  }

  /** Simulates a kill and a cold start: only device storage survives. */
  async function restartApp(): Promise<void> {
    await advanceTime(SETTLE_TIME_MS);
    screen.unmount();
    await mountApp();
  }

  installFakeWebSocket();
  await AsyncStorage.clear();
  if (user) {
    await storeSession(user);
  }
  await mountApp();
  if (route) {
    await navigateTo(...route);
  }
  return { fakeApi, restartApp };
}
