import * as SecureStore from 'expo-secure-store';

const KEY = 'keyway.refreshToken';
// A refresh may finish just after the phone has locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const signInOptions = {};

export const refreshCredentials = async () => ({
  refreshToken: await SecureStore.getItemAsync(KEY, OPTIONS),
});

export const keepRefreshToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const forgetRefreshToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
