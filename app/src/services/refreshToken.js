// In a browser the refresh token is an HttpOnly cookie, which only the server reads and writes.

export const signInOptions = { cookie: true };

export const refreshCredentials = async () => ({ cookie: true });

export async function keepRefreshToken() {}

export async function forgetRefreshToken() {}
