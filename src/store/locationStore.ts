import type { Fix, LatLng } from '@truck-nav/core';
import { create } from 'zustand';

interface LocationState {
  permission: 'unasked' | 'granted' | 'denied';
  /** The newest fix. It changes every second, so select only what you need from it. */
  fix?: Fix;
  /** Where the truck was last seen, kept across restarts. Never a simulated position. */
  lastKnown?: LatLng;
}

export const useLocationStore = create<LocationState>()(() => ({ permission: 'unasked' }));
