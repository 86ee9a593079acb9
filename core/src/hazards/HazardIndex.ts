import { boundsAround, contains, distanceM, overlaps } from '../geometry';
import type { Bounds, Hazard, LatLng } from '../model';

const CELL_DEG = 0.1;
const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEG);
const extentOf = (hazard: Hazard): Bounds => boundsAround(hazard, hazard.reachM ?? 0);

function cellKeys({ west, south, east, north }: Bounds): number[] {
  const keys: number[] = [];
  for (let row = cellOf(south); row <= cellOf(north); row++) {
    for (let column = cellOf(west); column <= cellOf(east); column++)
      keys.push(row * 10_000 + column);
  }
  return keys;
}

/** Hazards by id and by place. */
export class HazardIndex {
  private readonly byId = new Map<string, Hazard>();
  private readonly cells = new Map<number, Set<Hazard>>();

  get size(): number {
    return this.byId.size;
  }

  get(id: string): Hazard | undefined {
    return this.byId.get(id);
  }

  all(): Iterable<Hazard> {
    return this.byId.values();
  }

  /** Adds a hazard, or replaces the one with its id. */
  put(hazard: Hazard): void {
    this.remove(hazard.id);
    this.byId.set(hazard.id, hazard);
    for (const key of cellKeys(extentOf(hazard))) {
      this.cells.set(key, (this.cells.get(key) ?? new Set<Hazard>()).add(hazard));
    }
  }

  remove(id: string): void {
    const hazard = this.byId.get(id);
    if (!hazard) return;
    this.byId.delete(id);
    for (const key of cellKeys(extentOf(hazard))) this.cells.get(key)?.delete(hazard);
  }

  /** Hazards whose road may enter the bounds, wherever their marker is. */
  touching(bounds: Bounds): Hazard[] {
    const found = new Set<Hazard>();
    for (const key of cellKeys(bounds)) {
      this.cells
        .get(key)
        ?.forEach(hazard => overlaps(bounds, extentOf(hazard)) && found.add(hazard));
    }
    return [...found];
  }

  /** Hazards whose marker is inside the bounds. */
  within(bounds: Bounds): Hazard[] {
    return this.touching(bounds).filter(hazard => contains(bounds, hazard));
  }

  /** Hazards whose marker is inside the circle. */
  near(point: LatLng, radiusM: number): Hazard[] {
    return this.touching(boundsAround(point, radiusM)).filter(
      hazard => distanceM(point, hazard) <= radiusM,
    );
  }
}
