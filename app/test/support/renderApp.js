import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApiStandIn } from '../../../dev/api-stand-in';
import App from '../../App';
import '../../src/navigation/SignedInNavigator';
import { queryClient } from '../../src/services/queryClient';
import { signIn, signOut } from '../../src/stores/session';
import { hideToast } from '../../src/stores/toast';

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
  Object.assign(server, createApiStandIn());
  global.fetch = fetchFromStandIn;
  // TanStack Query's garbage collection timers would keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
});

afterEach(async () => {
  await setOnline(true);
  await act(async () => {
    hideToast();
    await signOut();
  });
  await AsyncStorage.clear();
});

/** Renders the whole app at the deep link `path`. `role` is 'buyer', 'admin', or null to skip sign-in. */
export async function renderApp(path = '/', { role = 'buyer' } = {}) {
  if (role) await signIn('/auth/login', { email: `${role}@example.com` });
  Linking.getInitialURL.mockResolvedValue(`keyway:/${path}`);
  render(<App />);
  await screen.findAllByRole('button');
}

/** Unmounts the app and renders it again from the data in AsyncStorage. */
export async function restartApp(path) {
  screen.unmount();
  queryClient.clear();
  await renderApp(path, { role: null });
}
