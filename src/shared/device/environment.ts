import Config from 'react-native-config';

/** Settings that a build takes from `.env`. */
export const environment = {
  apiUrl: (Config.API_URL ?? '').replace(/\/+$/, ''),
  mapboxToken: Config.MAPBOX_TOKEN ?? '',
};

// iOS allows plain HTTP on a local network in every build, so a release has to refuse it itself.
if (!__DEV__ && !environment.apiUrl.startsWith('https://'))
  throw new Error('A release build needs an https API_URL in .env');
