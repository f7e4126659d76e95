import Constants from 'expo-constants';

const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0];

/** A store build names its server. Otherwise it is on the machine that served the bundle. */
export const SERVER_URL =
  process.env.EXPO_PUBLIC_API_URL?.replace(/(\/api)?\/*$/, '') ??
  `http://${bundleHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
