import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { goAction } from '../navigation/actions';
import useIsDesktop from './useIsDesktop';

/** Returns `go(name, params?, { replace }?)`, which opens any screen from any other. */
export default function useGo() {
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  return useCallback(
    (name, params, options) =>
      navigation.dispatch(goAction(name, params, { ...options, isDesktop })),
    [navigation, isDesktop],
  );
}
