import { z } from 'zod';

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Day 0 is Sunday. A close before the open runs overnight; equal times mean 24 hours. */
export const shiftSchema = z.object({
  day: z.int().min(0).max(6),
  open: clockTimeSchema,
  close: clockTimeSchema,
});
export type Shift = z.infer<typeof shiftSchema>;
