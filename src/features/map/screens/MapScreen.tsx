import { Screen } from '../../../shared/components';

export function MapScreen() {
  return <Screen title="Map">{null}</Screen>;
}
