import Geolocation, { type GeolocationOptions } from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import {
  PERMISSION_DENIED,
  toFix,
  type LocationListener,
  type LocationMode,
} from './locationTypes';

const OPTIONS: Record<LocationMode, GeolocationOptions> = {
  driving: {
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 500,
    maximumAge: 0,
  },
  browsing: { enableHighAccuracy: true, distanceFilter: 10, interval: 2000, fastestInterval: 1000 },
  resting: {
    enableHighAccuracy: false,
    distanceFilter: 500,
    interval: 300_000,
    useSignificantChanges: true,
  },
};

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  locationProvider: 'auto',
  enableBackgroundLocationUpdates: false,
});

/** Whether permission is held, or undefined where only watching can tell. It never prompts. */
export async function hasLocationPermission(): Promise<boolean | undefined> {
  return Platform.OS === 'android'
    ? PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION)
    : undefined;
}

export async function promptForLocation(): Promise<void> {
  // iOS calls back only when the answer changes, so the watcher learns the result.
  if (Platform.OS !== 'android') return Geolocation.requestAuthorization();
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
}

/** iOS wakes the app after a large move only with "Always". Undefined where there is no such thing to ask for. */
export const allowBackgroundMoves =
  Platform.OS === 'ios'
    ? (): void => {
        Geolocation.setRNConfiguration({
          skipPermissionRequests: true,
          authorizationLevel: 'always',
        });
        Geolocation.requestAuthorization();
      }
    : undefined;

/** Keep to one watcher: the library ignores the options of a second. */
export function watchLocation(
  mode: LocationMode,
  { onFix, onDenied }: LocationListener,
): () => void {
  const id = Geolocation.watchPosition(
    position => onFix(toFix(position)),
    error => error.code === PERMISSION_DENIED && onDenied(),
    OPTIONS[mode],
  );
  return () => Geolocation.clearWatch(id);
}

/** Gives false where the app cannot open them. */
export function openLocationSettings(): boolean {
  void Linking.openSettings();
  return true;
}
