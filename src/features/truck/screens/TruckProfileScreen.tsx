import { Screen } from '../../../shared/components';

export function TruckProfileScreen() {
  return <Screen title="TruckProfile">{null}</Screen>;
}
