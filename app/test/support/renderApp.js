import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApiStandIn } from '../../../dev/api-stand-in';
import App from '../../App';
import '../../src/navigation/SignedInNavigator';
import { queryClient } from '../../src/services/queryClient';
import { signIn, signOut } from '../../src/stores/session';
import { hideToast } from '../../src/stores/toast';
import { SCREEN_SIZES, setScreenSize } from './device';

/** The API stand-in, `{ state, fetch, addRoutes }`. It is recreated before each test. */
export const server = {};

export function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

async function fetchFromStandIn(url, options) {
  if (!onlineManager.isOnline()) throw new TypeError('Network request failed');
  return server.fetch(url, options);
}

beforeEach(() => {
  // The whole app runs on real timers, so polls and storage writes update it outside act().
  // Testing Library still enables the act environment for each render and event.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  Object.assign(server, createApiStandIn());
  global.fetch = fetchFromStandIn;
  // TanStack Query's garbage collection timers would keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
});

// Testing Library has unmounted the app before this hook runs.
afterEach(async () => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  hideToast();
  await signOut();
  await AsyncStorage.clear();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Renders the whole app at the deep link `path`. `role` is 'buyer', 'admin', or null to skip sign-in. */
export async function renderApp(
  path = '/',
  { role = 'buyer', screenSize = SCREEN_SIZES.phone } = {},
) {
  setScreenSize(screenSize);
  if (role) await signIn('/auth/login', { email: `${role}@example.com` });
  Linking.getInitialURL.mockResolvedValue(`keyway:/${path}`);
  render(<App />);
  // Start-up has no timers, so this runs it to the first screen.
  await act(async () => {});
}

/** Unmounts the app and renders it again from the data in AsyncStorage. */
export async function restartApp(path) {
  screen.unmount();
  queryClient.clear();
  await renderApp(path, { role: null });
}
