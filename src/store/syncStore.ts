import type { Health, SyncState } from '@truck-nav/core';
import { create } from 'zustand';

interface SyncStoreState extends SyncState {
  /** What the cached data set covers, and whether it is the demo. */
  dataSet?: Health;
  online: boolean;
}

export const useSyncStore = create<SyncStoreState>()(() => ({ status: 'idle', online: true }));
