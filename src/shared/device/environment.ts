import Config from 'react-native-config';

/** Settings that a build takes from `.env`. */
export const environment = {
  apiUrl: (Config.API_URL ?? '').replace(/\/+$/, ''),
  mapboxToken: Config.MAPBOX_TOKEN ?? '',
};
