import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { subscribeToNetwork } from './network';

const API_URL = 'https://floorturn.example.com';

function emitState(state: Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>) {
  jest.mocked(NetInfo.addEventListener).mock.calls[0]?.[0](state as NetInfoState);
}

test('probes the health route of the API', () => {
  subscribeToNetwork(API_URL, jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://floorturn.example.com/health', reachabilityMethod: 'GET' }),
  );
});

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])('reports $expected when connected is $isConnected and reachable is $isInternetReachable', (testCase) => {
  const listener = jest.fn();
  subscribeToNetwork(API_URL, listener);

  emitState(testCase);

  expect(listener.mock.calls).toEqual([[testCase.expected]]);
});

test('reports nothing while the probe is pending', () => {
  const listener = jest.fn();
  subscribeToNetwork(API_URL, listener);

  emitState({ isConnected: true, isInternetReachable: null });

  expect(listener).not.toHaveBeenCalled();
});
