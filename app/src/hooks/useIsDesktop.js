import { useSyncExternalStore } from 'react';
import { Dimensions, Platform } from 'react-native';
import { Size } from '../constants/theme';

const MIN_TABLET_SIDE = 600;

/** A large phone in landscape is as wide as a desktop window, but too short for its top bar and rail. */
function isPhone() {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS !== 'web' && Math.min(width, height) < MIN_TABLET_SIDE;
}

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the window has the desktop layout or, given `from`, is at least that wide. */
export default function useIsDesktop(from = Size.desktopFrom) {
  return useSyncExternalStore(
    subscribe,
    () => Dimensions.get('window').width >= from && !isPhone(),
  );
}
