import type { Dock, Favourite } from '@truck-nav/core';
import { createSaved } from './persistence';

/** `dock` is a copy, so that a favourite can still be shown once its dock is withdrawn. */
export type SavedDock = Favourite & { dock: Dock };

export const useFavouritesStore = createSaved<{ favourites: SavedDock[] }>(
  { favourites: [] },
  { name: 'favourites', version: 1, fields: ['favourites'] },
);

export function removeFavourite(dockId: string): void {
  useFavouritesStore.setState(({ favourites }) => ({
    favourites: favourites.filter(saved => saved.dockId !== dockId),
  }));
}

export function addFavourite(dock: Dock, addedAt = new Date().toISOString()): void {
  useFavouritesStore.setState(({ favourites }) => ({
    favourites: [
      ...favourites.filter(saved => saved.dockId !== dock.id),
      { dockId: dock.id, addedAt, dock },
    ].sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt)),
  }));
}
