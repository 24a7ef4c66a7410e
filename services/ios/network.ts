import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../network';

export const network: NetworkMonitor = {
  subscribeToReconnects(listener) {
    // iOS also reports the initial state, and each change between Wi-Fi and cellular.
    let wasConnected = true;
    const subscription = addNetworkStateListener(({ isConnected = false }) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected;
    });
    return () => subscription.remove();
  },
};
