interface NetworkState {
  isConnected: boolean;
  isInternetReachable: boolean;
}

const listeners = new Set<(state: NetworkState) => void>();
let networkState: NetworkState = { isConnected: true, isInternetReachable: true };

/** Changes what `expo-network` reports. Every test starts connected. */
export function setNetworkConnected(isConnected: boolean): void {
  networkState = { isConnected, isInternetReachable: isConnected };
  listeners.forEach((listener) => listener(networkState));
}

export async function getNetworkStateAsync(): Promise<NetworkState> {
  return networkState;
}

export function addNetworkStateListener(listener: (state: NetworkState) => void): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
