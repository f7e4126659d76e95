import { ApiError, send } from './http';
import {
  forgetRefreshToken,
  keepRefreshToken,
  refreshCredentials,
  signInOptions,
} from './refreshToken';

/** `{ userId, token, renewal, onEnded }`. The access token lives only here, in memory. */
let bearer = null;
let logoutRequest = null;

const signedOut = () => new ApiError(401, { code: 'signed_out', message: 'Sign in to continue.' });

/** Makes calls as this user from now on. `onEnded` runs if the server ends the session. */
export function actAs(userId, token, onEnded) {
  bearer = { userId, token, onEnded };
}

/** Calls one of the routes that begin a session. Resolves to `{ token, user }`. */
export async function openSession(path, credentials) {
  // A late logout response would clear the new session's cookie.
  await logoutRequest;
  const { data } = await send('POST', path, { body: { ...credentials, ...signInOptions } });
  await keepRefreshToken(data.refreshToken);
  return data;
}

/** Asks the server to end the session of `credentials`. Resolves even if the request fails. */
export function sendLogout(credentials) {
  logoutRequest = send('POST', '/auth/logout', { body: credentials }).catch(() => {});
  return logoutRequest;
}

/** Deletes the tokens from the device, then ends the session on the server if it is reachable. */
export async function closeSession() {
  bearer = null;
  const body = await refreshCredentials();
  await forgetRefreshToken();
  await sendLogout(body);
}

async function fetchToken(holder) {
  try {
    const { data } = await send('POST', '/auth/refresh', { body: await refreshCredentials() });
    // Another browser tab may have signed somebody else in, who must not send this user's changes.
    if (holder !== bearer || data.user.id !== holder.userId) throw signedOut();
    await keepRefreshToken(data.refreshToken);
    holder.token = data.token;
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTemporary) throw error;
    if (holder === bearer) {
      bearer = null;
      holder.onEnded();
    }
    throw signedOut();
  } finally {
    holder.renewal = null;
  }
}

/** However many requests find the token expired, there is one refresh. */
function renew(holder) {
  holder.renewal ??= fetchToken(holder);
  return holder.renewal;
}

/** Like `send`, as the signed-in user if there is one. A 401 gets one refresh and one more try. */
export async function request(method, path, options) {
  const holder = bearer;
  if (!holder) return send(method, path, options);
  if (!holder.token) await renew(holder);
  const { token } = holder;
  try {
    return await send(method, path, { ...options, token });
  } catch (error) {
    if (error.status !== 401 || holder !== bearer) throw error;
    if (holder.token === token) await renew(holder);
    return send(method, path, { ...options, token: holder.token });
  }
}

const withBody = (method) => async (path, body, options) =>
  (await request(method, path, { body, ...options })).data;

/** Each resolves to the reply's `data`. */
export const api = {
  get: async (path, query, options) => (await request('GET', path, { query, ...options })).data,
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
  delete: withBody('DELETE'),
};
