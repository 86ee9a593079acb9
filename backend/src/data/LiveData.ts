import type { Health } from '@truck-nav/core';
import { Catalogue } from '../db/Catalogue';
import { InputError } from '../errors';

/** The services that answer requests from one revision of the data. */
export interface DataSet {
  health: Health;
}

/** What a running server reads. */
export class LiveData {
  private constructor(
    readonly catalogue: Catalogue,
    private current: DataSet,
  ) {}

  static async open(dataDir: string): Promise<LiveData> {
    const catalogue = Catalogue.open(dataDir);
    const { id, map, revision, hazards, docks } = catalogue;
    if (!map) throw new InputError(`${dataDir} holds no map: run "import osm" first`);
    const counts = { hazards: hazards.count(), docks: docks.count() };
    const health = {
      id,
      mapId: map.id,
      demo: map.demo,
      bounds: map.bounds,
      counts,
      date: revision.at,
    };
    return new LiveData(catalogue, { health });
  }

  /** Lends the newest data set, which stays open until `work` ends. */
  async use<Result>(work: (data: DataSet) => Result | Promise<Result>): Promise<Result> {
    return work(this.current);
  }
}
