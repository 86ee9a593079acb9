import type { Status } from '../model';

// Floats would misjudge the edges (4.6 - 4.3 is under 0.3), so rules compare whole units.
export const toCm = (metres: number): number => Math.round(metres * 100);
export const toKg = (tonnes: number): number => Math.round(tonnes * 1000);

const TIGHT_MASS_PERCENT = 90;

/** Height or width: a truck as big as the gap does not fit. */
export function judgeGap(truckM: number, limitM: number, marginM: number): Status {
  const spareCm = toCm(limitM) - toCm(truckM);
  if (spareCm <= 0) return 'blocked';
  return spareCm < toCm(marginM) ? 'tight' : 'clear';
}

export function judgeMass(truckT: number, limitT: number): Status {
  const truckKg = toKg(truckT);
  const limitKg = toKg(limitT);
  if (truckKg > limitKg) return 'blocked';
  return truckKg * 100 > limitKg * TIGHT_MASS_PERCENT ? 'tight' : 'clear';
}

export function judgeLength(truckM: number, limitM: number): Status {
  return toCm(truckM) > toCm(limitM) ? 'blocked' : 'clear';
}
