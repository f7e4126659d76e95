// The path that the user opened while signed out, which opens after sign-in.
let returnPath = null;

export function saveReturnPath(path) {
  returnPath = path;
}

export function clearReturnPath() {
  returnPath = null;
}

export const getReturnPath = () => returnPath;
