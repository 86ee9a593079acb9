import { HazardIndex, type Dock, type Hazard } from '@truck-nav/core';
import { inSlices, nextTurn } from '../../../shared/inSlices';
import { useDockStore } from '../../../store/dockStore';
import { useHazardStore } from '../../../store/hazardStore';

const REDRAW_EVERY_MS = 500;

/** A table as the screens see it. */
export interface LiveTable<Row> {
  /** With `whole`, the rows replace the table, which is swapped only once it is complete. */
  apply(rows: Row[], whole?: boolean): Promise<void>;
  rows(): Iterable<Row>;
}

let redrawnAtMs = 0;

export const liveHazards: LiveTable<Hazard> = {
  async apply(rows, whole) {
    const { index: current, cache } = useHazardStore.getState();
    const index = whole ? new HazardIndex() : current;
    await inSlices(rows, row => (row.active ? index.put(row) : index.remove(row.id)));
    const isRedrawDue =
      rows.length > 0 && (cache !== 'loading' || Date.now() - redrawnAtMs > REDRAW_EVERY_MS);
    if (!whole && !isRedrawDue) return;
    redrawnAtMs = Date.now();
    // Redrawing is work too, so it gets a turn of its own.
    if (cache === 'loading') await nextTurn();
    useHazardStore.setState(({ revision }) => ({ index, revision: revision + 1 }));
  },
  rows: () => useHazardStore.getState().index.all(),
};

export const liveDocks: LiveTable<Dock> = {
  async apply(rows, whole) {
    if (rows.length === 0 && !whole) return;
    const docks = new Map(whole ? [] : useDockStore.getState().docks);
    await inSlices(rows, row => (row.active ? docks.set(row.id, row) : docks.delete(row.id)));
    useDockStore.setState({ docks });
  },
  rows: () => useDockStore.getState().docks.values(),
};

export function markCache(cache: 'loading' | 'none' | 'whole'): void {
  if (useHazardStore.getState().cache !== cache)
    useHazardStore.setState(({ revision }) => ({ cache, revision: revision + 1 }));
  useDockStore.setState({ cache });
}
