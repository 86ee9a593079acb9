export { DockDetailScreen } from './screens/DockDetailScreen';
export { DockDirectoryScreen } from './screens/DockDirectoryScreen';
