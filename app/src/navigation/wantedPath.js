// The address that someone opened while signed out, where they go once they have signed in.
let wanted = null;

export function rememberWantedPath(path) {
  wanted = path;
}

export const wantedPath = () => wanted;
