// A mailed link contains the code but not the email. Only the requesting device stores the email,
// so a mail scanner that opens the link cannot redeem the code.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { api } from './api';

const REQUESTED_EMAIL_KEY = 'keyway:requested-email';

/** Asks the route at `path` to mail a code to `email`. */
export async function requestCode(path, email) {
  await AsyncStorage.setItem(REQUESTED_EMAIL_KEY, email.trim());
  await api.post(path, { email, isFromApp: Platform.OS !== 'web' });
}

/** Resolves to the email of this device's last `requestCode`, or to ''. */
export async function getRequestedEmail() {
  return (await AsyncStorage.getItem(REQUESTED_EMAIL_KEY)) ?? '';
}

export const clearRequestedEmail = () => AsyncStorage.removeItem(REQUESTED_EMAIL_KEY);
