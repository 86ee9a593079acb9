export { LocationNotice } from './components/LocationNotice';
export { LocationPrompt } from './components/LocationPrompt';
export { VehicleBadge } from './components/VehicleBadge';
export { OnboardingScreen } from './screens/OnboardingScreen';
export { TruckProfileScreen } from './screens/TruckProfileScreen';
export { truckSize } from './utils/truckForm';
