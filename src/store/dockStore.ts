import type { Dock } from '@truck-nav/core';
import { create } from 'zustand';

interface DockState {
  /** Replaced with a new map whenever a dock changes. */
  docks: ReadonlyMap<string, Dock>;
  cache: 'loading' | 'none' | 'whole';
}

export const useDockStore = create<DockState>()(() => ({ docks: new Map(), cache: 'loading' }));
