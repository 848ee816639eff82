import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  return {
    /** Calls `listener(isConnected)` with the current state and on each change. */
    subscribe(listener) {
      // By default NetInfo probes a Google host on iOS. The feed requests already test reachability.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
