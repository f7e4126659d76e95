// Mocks of the native modules that every test needs.
import { configure } from '@testing-library/react-native';

process.env.EXPO_PUBLIC_API_URL = 'http://keyway.test';
configure({ asyncUtilTimeout: 15_000 });

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// These two are hundreds of files to compile, and the app uses only their plain views.
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  Circle: 'Circle',
  G: 'G',
  Path: 'Path',
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `keyway:/${path}`,
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
