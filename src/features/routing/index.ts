export { RoutePlannerScreen } from './screens/RoutePlannerScreen';
export { planRoutes } from './api/planRoutes';
