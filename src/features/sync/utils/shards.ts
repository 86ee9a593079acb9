import { boundsOf, type Bounds, type LatLng } from '@truck-nav/core';
import { inSlices } from '../../../shared/inSlices';

/** At three bytes to a character this is still under 500 kB, and it parses within one frame or two. */
export const MAX_SHARD_CHARS = 160_000;
const CELLS_PER_DEGREE = 4;

export interface SyncedRow extends LatLng {
  id: string;
  active: boolean;
}

export interface PackedShard {
  json: string;
  bounds: Bounds;
}

/** Packs rows into shards that each cover as small an area as they can. */
export async function packShards(rows: Iterable<SyncedRow>): Promise<PackedShard[]> {
  const cells = new Map<number, SyncedRow[]>();
  await inSlices(rows, row => {
    const key =
      Math.floor(row.lng * CELLS_PER_DEGREE) * 1000 + Math.floor(row.lat * CELLS_PER_DEGREE);
    if (!cells.get(key)?.push(row)) cells.set(key, [row]);
  });
  function* inCellOrder() {
    for (const key of Float64Array.from(cells.keys()).sort()) yield* cells.get(key)!;
  }

  const shards: PackedShard[] = [];
  let open = { rows: [] as SyncedRow[], texts: [] as string[], chars: 0 };
  const seal = () => {
    if (open.rows.length > 0)
      shards.push({ json: `[${open.texts.join()}]`, bounds: boundsOf(open.rows) });
    open = { rows: [], texts: [], chars: 0 };
  };
  await inSlices(inCellOrder(), row => {
    const text = JSON.stringify(row);
    if (open.chars + text.length > MAX_SHARD_CHARS) seal();
    open.rows.push(row);
    open.texts.push(text);
    open.chars += text.length + 1;
  });
  seal();
  return shards;
}
