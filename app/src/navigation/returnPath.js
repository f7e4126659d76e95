// The path that the user opened while signed out, which opens after sign-in. It is stored because
// a mailed sign-in link opens in a new tab.
const STORAGE_KEY = 'keyway:return-path';
const MAX_AGE_MS = 15 * 60_000;

export function saveReturnPath(path) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ path, expiresAt: Date.now() + MAX_AGE_MS }));
}

export function clearReturnPath() {
  localStorage.removeItem(STORAGE_KEY);
}

export function getReturnPath() {
  const entry = JSON.parse(localStorage.getItem(STORAGE_KEY));
  return entry?.expiresAt > Date.now() ? entry.path : null;
}
