export { OnboardingScreen } from './screens/OnboardingScreen';
export { TruckProfileScreen } from './screens/TruckProfileScreen';
