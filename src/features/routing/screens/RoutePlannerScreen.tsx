import { Screen } from '../../../shared/components';

export function RoutePlannerScreen() {
  return <Screen title="RoutePlanner">{null}</Screen>;
}
