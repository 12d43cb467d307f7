import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { DeviceNetwork } from './network.types';

export const deviceNetwork: DeviceNetwork = {
  origin: null,
  watchLink(listener) {
    // Not `isInternetReachable`: a shop's server may be on a Wi-Fi that has no internet.
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
  watchFocus(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
