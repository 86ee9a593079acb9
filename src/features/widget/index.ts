export { startWidget } from './utils/service';
