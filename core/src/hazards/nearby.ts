import { METRES_PER_DEGREE, boundsAround, distanceM, metresPerDegreeLng } from '../geometry';
import type { LatLng, Status, Truck } from '../model';
import type { HazardIndex, IndexedHazard } from './HazardIndex';

export const SUMMARY_RADIUS_M = 50_000;
// Flat-earth distance is within this share of the true one, so only the rim needs the exact sum.
const RIM = 0.01;

export type StatusCounts = Record<Status, number>;

export interface Circle {
  centre: LatLng;
  radiusM: number;
}

/** Visits the hazards whose marker is in the circle, or all of them if there is none. */
export function eachNearby(
  index: HazardIndex,
  circle: Circle | undefined,
  visit: (entry: IndexedHazard) => void,
): void {
  if (!circle)
    return index
      .around({ west: -180, south: -90, east: 180, north: 90 })
      .forEach(list => list.forEach(visit));
  const { centre, radiusM } = circle;
  const { lat, lng } = centre;
  const [perLat, perLng] = [METRES_PER_DEGREE / radiusM, metresPerDegreeLng(lat) / radiusM];
  for (const list of index.around(boundsAround(centre, radiusM))) {
    for (let at = 0; at < list.length; at++) {
      const entry = list[at];
      const north = (entry.lat - lat) * perLat;
      const east = (entry.lng - lng) * perLng;
      const squared = north * north + east * east;
      if (squared < 1 - RIM || (squared < 1 + RIM && distanceM(centre, entry) <= radiusM))
        visit(entry);
    }
  }
}

/** Counts by status within 50 km, or everywhere with no centre. Minor limits are left out. */
export function countNearby(
  index: HazardIndex,
  centre: LatLng | undefined,
  truck: Truck,
  atMs: number,
): StatusCounts {
  const perKind = new Int32Array(index.kindCount);
  eachNearby(index, centre && { centre, radiusM: SUMMARY_RADIUS_M }, entry => {
    if (!entry.minor) perKind[entry.kind]++;
  });
  const statusOf = index.judge(truck, atMs);
  const counts = { blocked: 0, tight: 0, clear: 0, unknown: 0 };
  for (let kind = 0; kind < perKind.length; kind++)
    if (perKind[kind] > 0) counts[statusOf(kind)] += perKind[kind];
  return counts;
}
