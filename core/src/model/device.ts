import { z } from 'zod';
import { instantSchema, type LatLng } from './place';

/** One reading of the truck's position. */
export interface Fix extends LatLng {
  /** When it was measured, which can be earlier than when it is delivered. */
  atMs: number;
  accuracyM: number;
  headingDeg?: number;
  speedMps?: number;
}

export const favouriteSchema = z.object({ dockId: z.string(), addedAt: instantSchema });
export type Favourite = z.infer<typeof favouriteSchema>;

export const syncStateSchema = z.object({
  lastSyncAt: instantSchema.optional(),
  hazardCursor: z.string().optional(),
  dockCursor: z.string().optional(),
  status: z.enum(['idle', 'syncing', 'error']),
});
export type SyncState = z.infer<typeof syncStateSchema>;

export const widgetSnapshotSchema = z.object({
  blocked: z.int(),
  tight: z.int(),
  clear: z.int(),
  profileHeightM: z.number(),
  at: instantSchema,
});
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
