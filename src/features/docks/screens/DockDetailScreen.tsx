import { Screen } from '../../../shared/components';

export function DockDetailScreen() {
  return <Screen title="DockDetail">{null}</Screen>;
}
