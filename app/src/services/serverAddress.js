const { origin, protocol, hostname } = window.location;
const port = process.env.EXPO_PUBLIC_API_PORT;

/** The page calls its own host name, since the sign-in cookie belongs to that name. */
export const SERVER_URL = port ? `${protocol}//${hostname}:${port}` : origin;
