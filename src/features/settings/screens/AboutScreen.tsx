import { Screen } from '../../../shared/components';

export function AboutScreen() {
  return <Screen title="About">{null}</Screen>;
}
