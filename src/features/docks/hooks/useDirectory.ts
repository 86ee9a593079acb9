import { DockDirectory, type Dock } from '@truck-nav/core';
import { useEffect, useState } from 'react';
import { inSlices } from '../../../shared/inSlices';
import { useDockStore } from '../../../store/dockStore';
import { useFavouritesStore } from '../../../store/favouritesStore';

const directories = new WeakMap<object, Promise<DockDirectory>>();

async function build(docks: ReadonlyMap<string, Dock>): Promise<DockDirectory> {
  const directory = new DockDirectory();
  await inSlices(docks.values(), dock => directory.add(dock));
  return directory;
}

/** The search index, built once for each set of docks. The last one serves until the next is ready. */
export function useDirectory(): DockDirectory | undefined {
  const docks = useDockStore(state => state.docks);
  const [directory, setDirectory] = useState<DockDirectory>();
  useEffect(() => {
    let isCurrent = true;
    if (!directories.has(docks)) directories.set(docks, build(docks));
    void directories.get(docks)?.then(built => isCurrent && setDirectory(built));
    return () => void (isCurrent = false);
  }, [docks]);
  return directory;
}

/** A dock, or the copy kept with its favourite once it has been withdrawn. */
export function useDock(dockId?: string): { dock?: Dock; isWithdrawn: boolean } {
  const listed = useDockStore(state => state.docks.get(dockId ?? ''));
  const isWhole = useDockStore(state => state.cache === 'whole');
  const saved = useFavouritesStore(state =>
    state.favourites.find(favourite => favourite.dockId === dockId),
  );
  return { dock: listed ?? saved?.dock, isWithdrawn: isWhole && !listed };
}
