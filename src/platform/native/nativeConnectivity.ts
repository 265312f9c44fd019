import NetInfo from '@react-native-community/netinfo';

import type {ConnectivityAdapter} from '@/platform/connectivity';

export function createNativeConnectivity(): ConnectivityAdapter {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // On iOS the reachability check polls a Google host. Without it,
  // `isInternetReachable` is always false, so only `isConnected` is usable.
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
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
