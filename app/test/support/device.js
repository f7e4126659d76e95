// Events that the operating system sends to the app.
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Linking } from 'react-native';

export const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 932, height: 430 },
  tablet: { width: 1366, height: 1024 },
};

/** Makes the mock `addEventListener` keep its listeners, and returns a function that calls them. */
function createEmitter(addEventListener) {
  const listeners = new Set();
  addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => listeners.forEach((listener) => listener(event)));
}

const emitUrlEvent = createEmitter(Linking.addEventListener);

export const openDeepLink = (url) => emitUrlEvent({ url });

/** Takes 'active', 'inactive' or 'background'. */
export const setAppState = createEmitter(AppState.addEventListener);

export function setScreenSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

export function emitDeviceEvent(eventName, payload) {
  return act(async () => DeviceEventEmitter.emit(eventName, payload));
}
