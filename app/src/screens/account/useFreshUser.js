import { useFocusEffect } from '@react-navigation/native';
import { refreshProfile, useUser } from '../../stores/session';

export function reloadProfile() {
  // On failure the cached profile stays on screen.
  refreshProfile().catch(() => {});
}

/** Like `useUser`, and reloads the profile when the screen gains focus, since an admin can change it. */
export default function useFreshUser() {
  useFocusEffect(reloadProfile);
  return useUser();
}
