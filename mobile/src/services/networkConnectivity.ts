import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkState } from 'expo-network';

import type { Connectivity } from './connectivity';

// An unknown state counts as online: a request that fails shows Retry, but none is sent offline.
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const networkConnectivity: Connectivity = {
  getIsOnline: async () => isOnline(await getNetworkStateAsync()),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
