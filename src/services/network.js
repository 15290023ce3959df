import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /**
   * Calls `listener(isConnected)` now and on each change. `isInternetReachable` is not consulted,
   * because the server may be on a local network.
   */
  subscribe(listener) {
    const reportState = (state) => listener(state.isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
