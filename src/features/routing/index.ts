export { planRoutes } from './api/planRoutes';
export { RoutePlannerScreen } from './screens/RoutePlannerScreen';
