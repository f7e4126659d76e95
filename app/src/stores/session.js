import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { actAs, api, closeSession, openSession, sendLogout } from '../services/api';
import { queryClient } from '../services/queryClient';
import { signInOptions } from '../services/refreshToken';

const PROFILE_KEY = 'keyway:profile';
const FORMAT = 1;

/** `user` is the answer of GET /me, or null. `expired` says that the server ended the session. */
export const useSession = create(() => ({ ready: false, user: null, expired: false }));

export const useUser = () => useSession((state) => state.user);

export const currentUserId = () => useSession.getState().user?.id;

function leave({ expired }) {
  useSession.setState({ user: null, expired });
  queryClient.clear();
  return AsyncStorage.removeItem(PROFILE_KEY);
}

function enter(user, token) {
  actAs(user.id, token, () => leave({ expired: true }));
  useSession.setState({ user, expired: false });
}

/** Shows and caches a newer profile of the signed-in user. */
export async function setProfile(user) {
  if (user.id !== currentUserId()) return;
  useSession.setState((state) => ({ user: replaceEqualDeep(state.user, user) }));
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify({ format: FORMAT, user }));
}

export const refreshProfile = async () => setProfile(await api.get('/me'));

/** Starts from the cached profile, so that the app opens at once and with no network. */
export async function resumeSession() {
  try {
    const cached = JSON.parse(await AsyncStorage.getItem(PROFILE_KEY));
    if (cached) enter(cached.user);
  } finally {
    useSession.setState({ ready: true });
  }
}

/** Signs in through any route that answers with a session, such as /auth/login. */
export async function signIn(path, credentials) {
  const { user, token } = await openSession(path, credentials);
  queryClient.clear();
  enter(user, token);
  await setProfile(user);
}

/** Queued changes stay on the device, and are sent when this user next signs in. */
export const signOut = () => Promise.all([leave({ expired: false }), closeSession()]);

/** Completes a sign-out that happened offline, since only the server can clear an HttpOnly cookie. */
export async function revokeUnusedCookie() {
  if (!signInOptions.cookie) return;
  // A cached profile means that another tab has signed in since.
  if (await AsyncStorage.getItem(PROFILE_KEY)) return;
  await sendLogout(signInOptions);
}
