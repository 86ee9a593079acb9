import { test as base, expect } from '@playwright/test';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { cli, importDemoTown, hasRealData, realData, scratchDir, serve } from '../../test/product';

/** A real backend, shared by a worker's tests. `load(dataDir, scratch)` imports its data. */
export const backendFixture = load => [
  async ({}, provide) => {
    const scratch = scratchDir();
    const dataDir = join(scratch, 'data');
    await load(dataDir, scratch);
    const backend = await serve(dataDir);
    await provide({ ...backend, dataDir, scratch });
    await backend.stop();
    rmSync(scratch, { recursive: true });
  },
  { scope: 'worker', timeout: 180_000 },
];

export const test = base.extend({
  melbourne: backendFixture(dataDir => {
    base.skip(!hasRealData, 'REAL_DATA_DIR holds no map extracts');
    cli('import', 'osm', realData('osm/melbourne-inner-north.osm.pbf'), '--data', dataDir);
  }),
  demo: backendFixture(dataDir => importDemoTown(dataDir)),
  // An uncaught error in the app fails the test that met it.
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
