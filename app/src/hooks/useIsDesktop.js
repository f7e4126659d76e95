import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { Size } from '../constants/theme';

function subscribe(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the window has the desktop layout or, given `from`, is at least that wide. */
export default function useIsDesktop(from = Size.desktopFrom) {
  return useSyncExternalStore(subscribe, () => Dimensions.get('window').width >= from);
}
