import { Screen } from '../../../shared/components';

export function OnboardingScreen() {
  return <Screen title="Onboarding">{null}</Screen>;
}
