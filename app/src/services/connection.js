import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './http';

/** Keeps TanStack Query's online and focus state, which the whole app reads, true to the device. */
export function watchConnection() {
  // NetInfo's own probe goes to an outside host.
  NetInfo.configure({
    reachabilityUrl: serverUrl('/api/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 2000,
    useNativeReachability: false,
  });
  const stopNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  // Browsers tell TanStack Query of a lost or regained network, but not always NetInfo.
  const stopEcho = onlineManager.subscribe(() => NetInfo.refresh());
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no change of network to an app in the background.
    if (state === 'active') NetInfo.refresh();
  });
  return () => {
    stopNetwork();
    stopEcho();
    foreground.remove();
  };
}
