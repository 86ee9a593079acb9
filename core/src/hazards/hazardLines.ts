import { boundsOf, decodeLine } from '../geometry';
import type { Bounds, Hazard, LatLng } from '../model';

export interface HazardLine {
  points: LatLng[];
  bounds: Bounds;
}

const decoded = new WeakMap<Hazard, HazardLine[]>();

/** The road that a hazard covers, decoded on first use. */
export function linesOf(hazard: Hazard): HazardLine[] {
  let lines = decoded.get(hazard);
  if (!lines) {
    lines = (hazard.line ?? [])
      .map(decodeLine)
      .map(points => ({ points, bounds: boundsOf(points) }));
    decoded.set(hazard, lines);
  }
  return lines;
}
