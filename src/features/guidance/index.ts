export { RoadWarning } from './components/RoadWarning';
export { ResumePrompt } from './components/ResumePrompt';
export { NavigationScreen } from './screens/NavigationScreen';
export { startGuidance, startRoadWatch } from './utils/services';
