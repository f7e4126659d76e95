// "Online" means that the server answers. NetInfo's `isInternetReachable` cannot tell that: Android
// reports its own internet check instead, and iOS resets it to null before every probe.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { send } from './http';

const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 2000;

let probeController;
let probeTimer;

async function isServerReachable(signal) {
  try {
    await send('GET', '/health', { signal });
    return true;
  } catch {
    return false;
  }
}

function stopProbing() {
  clearTimeout(probeTimer);
  probeController?.abort();
}

/** Probes the server now, and then periodically while the app is in the foreground. */
async function probeServer() {
  stopProbing();
  if (!focusManager.isFocused()) return;
  probeController = new AbortController();
  const { signal } = probeController;
  const isOnline = await isServerReachable(signal);
  if (signal.aborted) return;
  const intervalMs = isOnline ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
  probeTimer = setTimeout(probeServer, intervalMs);
  onlineManager.setOnline(isOnline);
}

function handleNetworkChange({ isConnected }) {
  if (isConnected === false) onlineManager.setOnline(false);
  probeServer();
}

function handleAppStateChange(appState) {
  focusManager.setFocused(appState === 'active');
  probeServer();
}

/** Updates TanStack Query's online and focus state, which the app reads. Returns a stop function. */
export function watchConnection() {
  // NetInfo's own probe requests a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange);
  // In a browser, TanStack Query also sets the state from `online` and `offline` events.
  const unsubscribeFromOnlineState = onlineManager.subscribe(probeServer);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);

  return function stopWatching() {
    unsubscribeFromNetwork();
    unsubscribeFromOnlineState();
    appStateSubscription.remove();
    stopProbing();
  };
}
