import { HazardIndex, centreOf, type Hazard, type Health } from '@truck-nav/core';
import { existsSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { Catalogue } from '../db/Catalogue';
import { MapFeatures } from '../db/MapFeatures';
import { Places } from '../db/Places';
import { Roads } from '../db/Roads';
import { Engine } from '../engine/Engine';
import { InputError } from '../errors';
import { Basemap } from '../services/basemap/Basemap';
import { Geocoder } from '../services/geocode/Geocoder';
import { Router } from '../services/routing/Router';
import { mapDir } from './paths';

/** The services that answer requests from one revision of the data. */
export interface DataSet {
  revision: string;
  health: Health;
  router: Router;
  geocoder: Geocoder;
  basemap: Basemap;
  engine: Engine;
  close(): void;
}

async function loadHazards(catalogue: Catalogue): Promise<HazardIndex> {
  const index = new HazardIndex();
  for (
    let page = catalogue.hazards.page();
    page.rows.length > 0;
    page = catalogue.hazards.page(page.cursor)
  ) {
    for (const json of page.rows) {
      const hazard: Hazard = JSON.parse(json);
      if (hazard.active) index.put(hazard);
    }
    await setImmediate();
  }
  return index;
}

/** The engine holds the graph in memory, so it is taken from `previous` while the map is the same. */
export function openDataSet(dataDir: string, previous?: DataSet): Promise<DataSet> {
  return Catalogue.snapshot(dataDir, async catalogue => {
    const { id, map, revision } = catalogue;
    if (!map) throw new InputError(`${dataDir} holds no map: run "import osm" first`);
    const dir = mapDir(dataDir, map.id);
    const engine = previous?.health.mapId === map.id ? previous.engine : new Engine(dir);
    // Missing tiles would look like "no road nearby" on every trip.
    if (
      !existsSync(`${dir}/graph/2`) &&
      !existsSync(`${dir}/graph/1`) &&
      !existsSync(`${dir}/graph/0`)
    ) {
      throw new InputError(`${dir} has lost its routing graph: run "import osm" again`);
    }
    await engine.hasRoadNear(centreOf(map.bounds));

    const files = [new Roads(dir), new Places(dir), new MapFeatures(dir)] as const;
    const [roads, places, features] = files;
    const hazards = await loadHazards(catalogue);
    const counts = { hazards: hazards.size, docks: catalogue.docks.count() };
    return {
      revision: revision.token,
      health: { id, mapId: map.id, demo: map.demo, bounds: map.bounds, counts, date: revision.at },
      router: new Router(engine, hazards, roads),
      geocoder: await Geocoder.open(places, catalogue.localities),
      basemap: new Basemap(features),
      engine,
      close: () => files.forEach(file => file.close()),
    };
  });
}
