import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../ConnectivityService';

export function createNativeConnectivity(): ConnectivityService {
  // The default reachability probe contacts a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
