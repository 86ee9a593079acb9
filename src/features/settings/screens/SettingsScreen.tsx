import { Screen } from '../../../shared/components';

export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
