// A screen has one address, whichever tab it is open in.
import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SERVER_URL } from '../services/serverAddress';

/**
 * React Navigation's `linking` for a table of screens. `stateAround(route, path)` builds the navigators
 * around the screen that an address names; `route` is undefined if it names none.
 */
export function linkingFor(screens, stateAround) {
  const config = {
    screens: Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
  };
  return {
    prefixes: [createURL('/'), 'keyway://', SERVER_URL],
    getStateFromPath(path) {
      const route = getStateFromPath(path, config)?.routes[0];
      return stateAround(route && { name: route.name, params: route.params }, path);
    },
    getPathFromState(state) {
      const focused = findFocusedRoute(state);
      // A tab that has not been opened yet has no screens of its own.
      const { name, params } =
        focused.name in screens
          ? focused
          : { name: focused.name.replace(/Tab$/, ''), params: focused.params?.params };
      return getPathFromState({ routes: [{ name, params }] }, config);
    },
  };
}
