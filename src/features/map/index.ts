export { HazardListScreen } from './screens/HazardListScreen';
export { MapScreen } from './screens/MapScreen';
