import { RADIANS_PER_DEGREE, bearingDeg, boundsAround, distanceM, turnDeg } from '../geometry';
import { linesOf, type HazardIndex } from '../hazards';
import type { Fix, Hazard, LatLng, Truck } from '../model';
import { TRACKING } from './progress';

const ROAD_AHEAD = {
  leastMps: 3,
  seconds: 30,
  leastM: 300,
  laneM: 15,
  spread: 0.04,
  alignedDeg: 25,
};

export interface HazardAhead {
  hazard: Hazard;
  aheadM: number;
}

/**
 * The nearest blocked hazard on the road that the truck seems to be on, for when no route says which
 * that is. Its own road must lie straight ahead and run the truck's way, so one that passes under does not count.
 */
export function blockedAhead(
  fix: Fix,
  index: HazardIndex,
  truck: Truck,
  atMs: number,
): HazardAhead | undefined {
  const { headingDeg, speedMps = 0 } = fix;
  if (
    headingDeg === undefined ||
    speedMps < ROAD_AHEAD.leastMps ||
    fix.accuracyM > TRACKING.worstAccuracyM
  )
    return undefined;
  const reachM = Math.max(ROAD_AHEAD.leastM, speedMps * ROAD_AHEAD.seconds);
  const aheadTo = (point: LatLng): number => {
    const awayM = distanceM(fix, point);
    const turn = Math.abs(turnDeg(headingDeg, bearingDeg(fix, point)));
    const isInLine =
      turn < 90 &&
      awayM * Math.sin(turn * RADIANS_PER_DEGREE) < ROAD_AHEAD.laneM + awayM * ROAD_AHEAD.spread;
    return isInLine && awayM <= reachM ? awayM : Infinity;
  };
  const distanceTo = (hazard: Hazard): number => {
    if (!hazard.line) return aheadTo(hazard);
    let nearestM = Infinity;
    for (const { points } of linesOf(hazard)) {
      for (let at = 1; at < points.length; at++) {
        const turn = Math.abs(turnDeg(headingDeg, bearingDeg(points[at - 1], points[at])));
        const runsOurWay =
          turn < ROAD_AHEAD.alignedDeg || (!hazard.direction && turn > 180 - ROAD_AHEAD.alignedDeg);
        if (runsOurWay)
          nearestM = Math.min(
            nearestM,
            ...(hazard.atPoint ? [hazard] : [points[at - 1], points[at]]).map(aheadTo),
          );
      }
    }
    return nearestM;
  };

  const statusOf = index.judge(truck, atMs);
  let nearest: HazardAhead | undefined;
  for (const hazard of index.touching(boundsAround(fix, reachM))) {
    if (hazard.minor || statusOf(index.kindOf(hazard)) !== 'blocked') continue;
    const aheadM = distanceTo(hazard);
    if (aheadM < (nearest?.aheadM ?? Infinity)) nearest = { hazard, aheadM };
  }
  return nearest;
}
