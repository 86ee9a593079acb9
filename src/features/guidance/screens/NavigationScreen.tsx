import { Screen } from '../../../shared/components';

export function NavigationScreen() {
  return <Screen title="Navigation">{null}</Screen>;
}
