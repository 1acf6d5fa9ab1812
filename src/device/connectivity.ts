import NetInfo from '@react-native-community/netinfo';

import type {ConnectivityService} from '@/services/ConnectivityService';

export function createConnectivityService(): ConnectivityService {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // The reachability check polls a Google URL. Without it isInternetReachable
  // is always false on iOS, so only isConnected is meaningful.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener());
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
