import { judgeGap, judgeLength } from '../hazards';
import type { Dock, Truck } from '../model';

/** Each is undefined where the dock's limit or the truck's length is not known. */
export function dockFit(
  { maxHeightM, maxLengthM }: Dock,
  { heightM, lengthM }: Truck,
): { tooHigh?: boolean; tooLong?: boolean } {
  return {
    tooHigh: maxHeightM === undefined ? undefined : judgeGap(heightM, maxHeightM, 0) === 'blocked',
    tooLong:
      maxLengthM === undefined || lengthM === undefined
        ? undefined
        : judgeLength(lengthM, maxLengthM) === 'blocked',
  };
}

export function isTooBigFor(dock: Dock, truck: Truck): boolean {
  const { tooHigh, tooLong } = dockFit(dock, truck);
  return Boolean(tooHigh || tooLong);
}
