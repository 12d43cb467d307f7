import { addNetworkStateListener } from 'expo-network';
import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test('a link is told of when it changes, and not each time that the system repeats it', () => {
  const listener = jest.fn();
  deviceNetwork.watchLink(listener);
  const wifi = { type: 'WIFI', isConnected: true, isInternetReachable: false };
  const none = { type: 'NONE', isConnected: false, isInternetReachable: false };
  for (const state of [wifi, wifi, wifi, none, wifi, { ...wifi, isInternetReachable: true }]) {
    jest.mocked(addNetworkStateListener).mock.lastCall[0](state);
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true, true]);
});
