import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { getNotificationPermission, requestNotificationPermission } from './notifications';

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
] as const)('reports the system status %s as %s', async (status, expected) => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({ status, settings: {} });

  expect(await getNotificationPermission()).toBe(expected);
});

test('a refused request resolves to blocked', async () => {
  jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await requestNotificationPermission()).toBe('blocked');
});
