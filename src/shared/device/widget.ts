import { NativeModules, Platform } from 'react-native';
import SharedGroupPreferences from 'react-native-shared-group-preferences';

const APP_GROUP = 'group.au.trucknav.app';

const { TruckWidget } = NativeModules as { TruckWidget: { show(json: string): void } };

export async function writeWidget(snapshot: object): Promise<void> {
  if (Platform.OS === 'ios') await SharedGroupPreferences.setItem('snapshot', snapshot, APP_GROUP);
  // Android stores it and redraws. iOS only asks WidgetKit to read the App Group again.
  TruckWidget.show(JSON.stringify(snapshot));
}
