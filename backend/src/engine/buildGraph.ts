import { execFile } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { InputError } from '../errors';
import { osmXml, type Element } from '../osm/elements';
import { engineConfig, engineDir } from './config';

const CORNERS = [
  [-8, 110],
  [-8, 162],
  [-46, 162],
  [-46, 110],
];

// A clipped extract has no country boundary, and without one the engine drives on the right.
const COUNTRY: Element[] = [
  ...CORNERS.map(([lat, lng], index): Element => ({
    type: 'node',
    id: index + 1,
    version: 1,
    lat,
    lng,
  })),
  { type: 'way', id: 1, version: 1, refs: [1, 2, 3, 4, 1] },
  {
    type: 'relation',
    id: 1,
    version: 1,
    members: [{ type: 'way', ref: 1, role: 'outer' }],
    tags: {
      type: 'boundary',
      boundary: 'administrative',
      admin_level: '2',
      name: 'Australia',
      'name:en': 'Australia',
      'ISO3166-1:alpha2': 'AU',
    },
  },
];

/** Builds the routing graph of one extract into a map's folder. */
export async function buildGraph(
  extract: string,
  mapDir: string,
  signal?: AbortSignal,
): Promise<void> {
  const config = engineConfig(mapDir);
  const countryPath = resolve(mapDir, 'country.osm');
  const run = (program: string, input: string) =>
    promisify(execFile)(
      join(engineDir(), program),
      ['--inline-config', JSON.stringify(config), input],
      { signal, maxBuffer: 2 ** 26 },
    ).catch((error: Error & { stderr?: string }) => {
      const cause =
        error.stderr?.trim().split('\n').at(-1) || error.message.split('\n')[0].slice(0, 120);
      throw new InputError(`the routing graph could not be built: ${cause}`);
    });
  mkdirSync(config.mjolnir.tile_dir, { recursive: true });
  writeFileSync(countryPath, osmXml(COUNTRY));
  await run('valhalla_build_admins', countryPath);
  await run('valhalla_build_tiles', resolve(extract));
  for (const path of [countryPath, config.mjolnir.admin]) rmSync(path);
}
