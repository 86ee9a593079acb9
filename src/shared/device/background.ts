import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { t } from '../../i18n';

const SMALL_ICON = 'ic_truck';

// The service only keeps the process and its location alive. It runs until it is stopped.
if (Platform.OS === 'android') notifee.registerForegroundService(() => new Promise(() => {}));

async function startService(): Promise<void> {
  await notifee.requestPermission();
  if (Platform.OS !== 'android') return;
  const channelId = await notifee.createChannel({
    id: 'guidance',
    name: t('guidance.channels.guidance'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'guidance',
    title: t('guidance.running'),
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      pressAction: { id: 'default' },
    },
  });
}

/** Keeps the screen on and, for a real trip, the app running behind others. Gives the way to stop. */
export function stayRunning(inBackground: boolean): () => void {
  activateKeepAwake();
  const started = inBackground ? startService().catch(console.warn) : undefined;
  return () => {
    deactivateKeepAwake();
    if (Platform.OS === 'android')
      started?.then(() => notifee.stopForegroundService()).catch(console.warn);
  };
}

/** Ordinary timers stop on Android when the screen is locked. */
export function everyInterval(intervalMs: number, work: () => void): () => void {
  const id = BackgroundTimer.setInterval(work, intervalMs);
  return () => BackgroundTimer.clearInterval(id);
}

export async function postAlert(title: string, body: string): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'hazards',
    name: t('guidance.channels.hazards'),
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    title,
    body,
    android: { channelId, smallIcon: SMALL_ICON, pressAction: { id: 'default' } },
  });
}
