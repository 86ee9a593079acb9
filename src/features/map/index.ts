export { HazardMap } from './components/HazardMap';
export { PinMenu } from './components/PinMenu';

export { useCoverage } from './hooks/useCoverage';
export { HazardListScreen } from './screens/HazardListScreen';
export { MapScreen } from './screens/MapScreen';
