import {
  measured,
  missNextTurn,
  simulate,
  simulatedFix,
  type Route,
  type SimulatedTruck,
} from '@truck-nav/core';
import { useGuidanceStore } from '../../../store/guidanceStore';
import { receiveFix } from '../../../store/locationStore';
import { useTripStore } from '../../../store/tripStore';

let drive: { route: Route; truck: SimulatedTruck } | undefined;

/** Moves the simulated truck by a second, and reports it as a GPS would. */
export function stepPreview(): void {
  const { route } = useTripStore.getState();
  if (!route) return;
  if (drive?.route !== route) drive = { route, truck: { alongM: 0, speedMps: 0 } };
  // Off the route there is no road to follow, so it does not hurry.
  const pace =
    drive.truck.alongM > (drive.truck.straysAtM ?? Infinity) ? 1 : useGuidanceStore.getState().pace;
  for (let second = 0; second < pace; second++)
    drive.truck = simulate(measured(route), drive.truck, 1);
  const fix = simulatedFix(measured(route), drive.truck, Date.now());
  receiveFix({ ...fix, speedMps: drive.truck.speedMps * pace }, { simulated: true });
}

export function missTurn(): void {
  if (drive) drive.truck = missNextTurn(measured(drive.route), drive.truck);
}

export function endPreview(): void {
  drive = undefined;
}
