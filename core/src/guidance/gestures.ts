import { distanceM, metresPerDegreeLng } from '../geometry';
import { degreesPerPixel } from '../hazards';
import type { LatLng } from '../model';

const PAN_PX = 24;
const PINCH_ZOOM = 0.03;

export type Gesture = 'pan' | 'pinch';

interface View {
  centre: LatLng;
  zoom: number;
}

/** What a touch has done to the map so far. A tap or a bump is neither. */
export function readGesture(from: View, to: View): Gesture | undefined {
  if (Math.abs(to.zoom - from.zoom) > PINCH_ZOOM) return 'pinch';
  const metresPerPixel = degreesPerPixel(to.zoom) * metresPerDegreeLng(to.centre.lat);
  return distanceM(from.centre, to.centre) > PAN_PX * metresPerPixel ? 'pan' : undefined;
}
