// Runs NetInfo's own JavaScript on a fake of its native module.
import { onlineManager } from '@tanstack/react-query';
import { watchConnection } from '../src/services/connection';
import { emitDeviceEvent, setAppState } from './support/device';

// Android reports this state for a network without internet access.
const mockNetworkState = { type: 'wifi', isConnected: true, isInternetReachable: false };

jest.mock('@react-native-community/netinfo', () => {
  Object.assign(require('react-native').NativeModules.RNCNetInfo, {
    getCurrentState: async () => mockNetworkState,
    configure: () => {},
    addListener: () => {},
    removeListeners: () => {},
  });
  return jest.requireActual('@react-native-community/netinfo');
});
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const respondAsServer = async () => new Response('{"success":true,"data":{"status":"ok"}}');
const failToConnect = () => Promise.reject(new TypeError('Network request failed'));

let stopWatching;

async function startWatching(fetchResponse) {
  onlineManager.setOnline(true);
  global.fetch = jest.fn(fetchResponse);
  stopWatching = watchConnection();
  await setAppState('active');
  await jest.advanceTimersByTimeAsync(100);
}

afterEach(() => stopWatching());

test('a reachable server is online without internet access', async () => {
  await startWatching(respondAsServer);
  expect(onlineManager.isOnline()).toBe(true);
});

test("a captive portal's page is offline", async () => {
  await startWatching(async () => new Response('<html>Accept the terms</html>'));
  expect(onlineManager.isOnline()).toBe(false);
});

test('the state does not change while the server stays unreachable', async () => {
  await startWatching(failToConnect);
  const handleChange = jest.fn();
  onlineManager.subscribe(handleChange);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(handleChange).not.toHaveBeenCalled();
});

test('a recovered server is detected without a network event', async () => {
  await startWatching(failToConnect);
  global.fetch.mockImplementation(respondAsServer);
  await jest.advanceTimersByTimeAsync(2500);
  expect(onlineManager.isOnline()).toBe(true);
});

test('a lost network is offline before the probe times out', async () => {
  await startWatching(respondAsServer);
  global.fetch.mockImplementation(() => new Promise(() => {}));
  await emitDeviceEvent('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
});

test('no probe is sent in the background', async () => {
  await startWatching(failToConnect);
  await setAppState('background');
  global.fetch.mockClear();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(global.fetch).not.toHaveBeenCalled();
});

test("only the app's own server is probed", async () => {
  await startWatching(respondAsServer);
  const requestedUrls = new Set(global.fetch.mock.calls.map(([url]) => url));
  expect([...requestedUrls]).toEqual(['http://keyway.test/api/health']);
});
