import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { DeviceNetwork } from './network.types';

export const deviceNetwork: DeviceNetwork = {
  origin: null,
  watchLink(listener) {
    let last = '';
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats the state whenever the link's speed or signal changes.
      const state = [type, isConnected, isInternetReachable].join();
      if (state === last) return;
      last = state;
      // Not `isInternetReachable`: a shop's server may be on a Wi-Fi that has no internet.
      listener(isConnected !== false);
    });
    return () => subscription.remove();
  },
  watchFocus(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
