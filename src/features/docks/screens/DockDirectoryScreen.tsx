import { Screen } from '../../../shared/components';

export function DockDirectoryScreen() {
  return <Screen title="DockDirectory">{null}</Screen>;
}
