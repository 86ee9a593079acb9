export { NavigationScreen } from './screens/NavigationScreen';
