import { boundsOf, decodeLine, encodeLine, type Bounds, type LatLng } from '@truck-nav/core';
import { join } from 'node:path';
import { roadTraits, type RoadTraits } from '../hazards/roadTraits';
import type { OsmCollector } from '../osm/types';
import { OVERLAPS, createMapFile, finishMapFile, openMapFile } from './sqlite';

const pathIn = (mapDir: string): string => join(mapDir, 'roads.sqlite');

export interface Road extends RoadTraits {
  id: number;
  points: LatLng[];
}

/** Stores each road that a truck could drive. Finishes with their bounds, if there were any. */
export function roadsCollector(mapDir: string): OsmCollector<Bounds | undefined> {
  const db = createMapFile(
    pathIn(mapDir),
    'CREATE VIRTUAL TABLE roads USING rtree(id, west, east, south, north, +traits, +line)',
  );
  const insert = db.prepare('INSERT INTO roads VALUES (?, ?, ?, ?, ?, ?, ?)');
  return {
    way({ id, tags, points }) {
      const traits = roadTraits(tags);
      if (!traits) return;
      const { west, east, south, north } = boundsOf(points);
      insert.run(id, west, east, south, north, JSON.stringify(traits), encodeLine(points));
    },
    finish() {
      const bounds = db
        .prepare<[], Bounds>(
          'SELECT min(west) west, min(south) south, max(east) east, max(north) north FROM roads HAVING count(*)',
        )
        .get();
      finishMapFile(db);
      return bounds;
    },
  };
}

export class Roads {
  private readonly db;
  private readonly select;

  constructor(mapDir: string) {
    this.db = openMapFile(pathIn(mapDir));
    this.select = this.db.prepare<[Bounds], { id: number; traits: string; line: string }>(
      `SELECT id, traits, line FROM roads WHERE ${OVERLAPS} ORDER BY id`,
    );
  }

  within(bounds: Bounds): Road[] {
    return this.select.all(bounds).map(({ id, traits, line }) => ({
      id,
      ...(JSON.parse(traits) as RoadTraits),
      points: decodeLine(line),
    }));
  }

  close(): void {
    this.db.close();
  }
}
