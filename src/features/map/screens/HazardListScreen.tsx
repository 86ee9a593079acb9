import { Screen } from '../../../shared/components';

export function HazardListScreen() {
  return <Screen title="HazardList">{null}</Screen>;
}
