import { decodeLine, encodeLine, type Route } from '@truck-nav/core';
import { createSaved } from '../../../store/persistence';
import { beginGuidance, useTripStore, type Trip } from '../../../store/tripStore';

const SAVE_EVERY_M = 500;

interface SavedTrip extends Pick<Trip, 'routeTo' | 'avoided' | 'confirmedHazardIds'> {
  route: Omit<Route, 'polyline'>;
  line: string;
}

export const useSavedTrip = createSaved<{ trip?: SavedTrip }>(
  {},
  { name: 'trip', version: 1, fields: ['trip'] },
);
// Kept apart, so that moving does not rewrite the route.
const useSavedProgress = createSaved(
  { routeId: '', alongM: 0 },
  { name: 'trip-progress', version: 1, fields: ['routeId', 'alongM'] },
);

export function saveTrip({ route, routeTo, avoided, confirmedHazardIds, simulated }: Trip): void {
  if (!route || simulated) return;
  const { polyline, ...rest } = route;
  useSavedTrip.setState({
    trip: { route: rest, line: encodeLine(polyline), routeTo, avoided, confirmedHazardIds },
  });
}

export function saveProgress(routeId: string, alongM: number): void {
  if (useSavedTrip.getState().trip)
    useSavedProgress.setState({
      routeId,
      alongM: Math.floor(alongM / SAVE_EVERY_M) * SAVE_EVERY_M,
    });
}

/** How far the truck had come, if this route was being driven when the app last ran. */
export function savedProgressM({ id }: Route): number | undefined {
  const { routeId, alongM } = useSavedProgress.getState();
  return useSavedTrip.getState().trip && routeId === id ? alongM : undefined;
}

export const forgetTrip = (): void => useSavedTrip.setState({ trip: undefined });

export function resumeTrip({ route: rest, line, confirmedHazardIds, ...trip }: SavedTrip): void {
  const route = { ...rest, polyline: decodeLine(line) };
  useTripStore.setState({ ...trip, destination: trip.routeTo, route, choices: [route] });
  beginGuidance({ confirmedHazardIds, simulated: false });
}
