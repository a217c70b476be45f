import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildFinishedUp } from '@/__tests__/repFactories';
import { buildSession } from '@/__tests__/sessionFactories';

import { sessionReceived } from './authSlice';
import { createAppStore } from './createAppStore';
import { createPersistor } from './createPersistor';
import { outcomeQueued } from './outboxSlice';

async function createRehydratedStore() {
  await AsyncStorage.clear();
  const store = createAppStore('https://api.test');
  createPersistor(store);
  await jest.advanceTimersByTimeAsync(100);
  return store;
}

test('a rotated refresh token is stored while timers are paused', async () => {
  const store = await createRehydratedStore();

  store.dispatch(sessionReceived(buildSession({ refresh_token: 'refresh-2' })));

  expect(await AsyncStorage.getItem('persist:floorturn')).toContain('refresh-2');
});

test('a queued outcome is stored while timers are paused', async () => {
  const store = await createRehydratedStore();

  store.dispatch(outcomeQueued({ userId: 'user-1', upId: 'up-1', up: buildFinishedUp(), answers: [] }));

  expect(await AsyncStorage.getItem('persist:floorturn-outbox')).toContain('up-1');
});
