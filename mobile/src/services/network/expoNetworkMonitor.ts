import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../Services';

/** Ignores isInternetReachable, because a clinic's server can be on the local network. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const expoNetworkMonitor: NetworkMonitor = {
  isConnected: async () => hasConnection(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
