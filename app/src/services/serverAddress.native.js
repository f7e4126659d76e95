import Constants from 'expo-constants';

/** A store build names its server. Otherwise it is on the machine that served the bundle. */
function getServerUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl) return apiUrl.replace(/(\/api)?\/*$/, '');
  const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!bundleHost) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built.');
  return `http://${bundleHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

export const SERVER_URL = getServerUrl();
