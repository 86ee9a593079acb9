import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useLocationStore } from '../../../store/locationStore';
import { useSyncStore } from '../../../store/syncStore';
import { Cache } from './Cache';
import { Syncer } from './Syncer';

const FOREGROUND_SYNC_AFTER_MS = 6 * 3_600_000;

const syncer = new Syncer(new Cache(createAsyncStorage('cache')));

export const syncNow = (): Promise<void> => syncer.sync();
export const whenCacheLoaded = (): Promise<void> =>
  syncer.load(useLocationStore.getState().lastKnown);

function syncIfDue(): void {
  const { lastSyncAt, lastFailed } = useSyncStore.getState();
  if (lastFailed || !lastSyncAt || Date.now() - Date.parse(lastSyncAt) > FOREGROUND_SYNC_AFTER_MS)
    void syncNow();
}

export function startSync(): () => void {
  void whenCacheLoaded();
  void syncNow();
  const appState = AppState.addEventListener('change', state => state === 'active' && syncIfDue());
  // Left alone, NetInfo would poll a host of Google's to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    const returned = online && !useSyncStore.getState().online;
    useSyncStore.setState({ online });
    if (returned) syncIfDue();
  });
  return () => {
    appState.remove();
    stopListening();
  };
}
