import type { Health, SyncState } from '@truck-nav/core';
import { create } from 'zustand';

export interface SyncStoreState extends SyncState {
  /** What the cached data set covers, and whether it is the demo. */
  dataSet?: Health;
  online: boolean;
  /** Stays true through the next attempt, so the offline strip does not flicker. */
  lastFailed: boolean;
  /** Rows that the server sent and this app could not read. */
  rejectedRows: number;
}

export const useSyncStore = create<SyncStoreState>()(() => ({
  status: 'idle',
  online: true,
  lastFailed: false,
  rejectedRows: 0,
}));
