import { SEVERITY, classify, hasCurfew, type Classification, type HazardIndex } from '../hazards';
import { MS_PER_MINUTE } from '../hours';
import { newerCopy, type Hazard, type Route, type RouteHazard, type Truck } from '../model';
import type { MeasuredRoute } from './MeasuredRoute';
import { scanRoute } from './scanRoute';

export interface Verdict {
  classification: Classification;
  passesAtMs: number;
}

export interface JudgedHazard extends Verdict {
  hazard: RouteHazard;
}

export interface RouteCheck {
  /** In order along the route. */
  hazards: JudgedHazard[];
  /** Those that the driver must confirm: blocked, or with a limit whose value is not known. */
  toConfirm: JudgedHazard[];
  /** Blocked hazards that the server did not name. */
  missed: JudgedHazard[];
}

interface Stretch {
  hazard: Hazard;
  startM: number;
  endM: number;
}

/** Judges a hazard for the time that the truck is on it. A curfew may begin part of the way along. */
export function judgePassage(
  route: MeasuredRoute,
  { hazard, startM, endM }: Stretch,
  truck: Truck,
  departMs: number,
): Verdict {
  const timeAt = (metres: number) => departMs + route.secondsAt(metres) * 1000;
  let passesAtMs = timeAt(startM);
  let classification = classify(hazard, truck, passesAtMs);
  const leavesAtMs = hasCurfew(hazard) ? timeAt(endM) : passesAtMs;
  for (let atMs = passesAtMs; atMs < leavesAtMs;) {
    atMs = Math.min(leavesAtMs, atMs + MS_PER_MINUTE);
    const later = classify(hazard, truck, atMs);
    if (SEVERITY[later.status] > SEVERITY[classification.status])
      [classification, passesAtMs] = [later, atMs];
  }
  return { classification, passesAtMs };
}

/** Every hazard that the server or the phone's own cache puts on a route, in order. */
export function hazardsAlong(route: MeasuredRoute<Route>, cache: HazardIndex): RouteHazard[] {
  const { hazards, nearbyHazardIds } = route.path;
  const found = new Map(hazards.map(hazard => [hazard.id, hazard]));
  const letOff = new Set(nearbyHazardIds);
  const { passages, nearest } = scanRoute(route, cache);
  for (const { hazard, startM, endM } of [...passages, ...nearest.values()]) {
    if (!found.has(hazard.id) && !letOff.has(hazard.id))
      found.set(hazard.id, { ...hazard, alongM: startM, endM });
  }
  return [...found.values()]
    .map(sent => {
      const newest = newerCopy(sent, cache.get(sent.id));
      if (newest === sent) return sent;
      return { ...newest, alongM: sent.alongM, endM: sent.endM, turnOffM: sent.turnOffM };
    })
    .sort((a, b) => a.alongM - b.alongM);
}

/** Judges what `hazardsAlong` found, for a truck that is at the route's start at `departMs`. */
export function checkRoute(
  route: MeasuredRoute<Route>,
  along: RouteHazard[],
  truck: Truck,
  departMs: number,
): RouteCheck {
  const named = new Set(route.path.blockedHazardIds);
  const hazards = along.map((hazard): JudgedHazard => {
    const verdict = judgePassage(
      route,
      { hazard, startM: hazard.alongM, endM: hazard.endM ?? hazard.alongM },
      truck,
      departMs,
    );
    // Only the server can tell that a local-access road is being used as a through road.
    const isThroughRoad =
      named.has(hazard.id) && verdict.classification.reason.kind === 'local_access';
    if (isThroughRoad) verdict.classification.status = 'blocked';
    return { hazard, ...verdict };
  });
  return {
    hazards,
    toConfirm: hazards.filter(needsConfirming),
    missed: hazards.filter(
      ({ hazard, classification }) => classification.status === 'blocked' && !named.has(hazard.id),
    ),
  };
}

export function needsConfirming({ hazard, classification }: JudgedHazard): boolean {
  return (
    classification.status === 'blocked' ||
    (classification.status === 'unknown' && hazard.suspect === true)
  );
}
