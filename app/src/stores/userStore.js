import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = new Map();

/**
 * A zustand store that is kept on the device, apart for each user. `setState` resolves once it is
 * written. `options` are those of zustand's persist; a new `version` needs a `migrate`.
 */
export function createUserStore(name, initial, options) {
  const store = create(
    persist(() => initial, {
      name: `keyway:nobody:${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (stored) => ({ ...initial, ...stored }),
      ...options,
    }),
  );
  stores.set(name, store);
  return store;
}

/** Fills every such store with this user's data, and with nothing of the last user's. */
export const openUserStores = (userId) =>
  Promise.all(
    [...stores].map(([name, store]) => {
      store.persist.setOptions({ name: `keyway:${userId}:${name}` });
      return store.persist.rehydrate();
    }),
  );

/** Reads again the store that another browser tab wrote under `key`. */
export function reloadUserStore(key) {
  for (const store of stores.values()) {
    if (store.persist.getOptions().name === key) store.persist.rehydrate();
  }
}
