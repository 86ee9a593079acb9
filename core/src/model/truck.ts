import { z } from 'zod';
import { instantSchema } from './place';

const MARGIN_RANGE = { min: 0.1, max: 1, unit: 'm' } as const;

export const PROFILE_RANGES = {
  heightM: { min: 2, max: 5, unit: 'm' },
  widthM: { min: 1.8, max: 3.5, unit: 'm' },
  massT: { min: 3, max: 150, unit: 't' },
  lengthM: { min: 4, max: 60, unit: 'm' },
  tightMarginHeightM: MARGIN_RANGE,
  tightMarginWidthM: MARGIN_RANGE,
} as const;
export type ProfileMeasure = keyof typeof PROFILE_RANGES;

export const DEFAULT_MARGIN_M = 0.3;
export const MAX_TRUCK_NAME_LENGTH = 60;

export function measureSchema(measure: ProfileMeasure) {
  const { min, max } = PROFILE_RANGES[measure];
  return z.number().min(min).max(max).multipleOf(0.01);
}

export const dimensionsSchema = z.object({
  heightM: measureSchema('heightM'),
  widthM: measureSchema('widthM'),
  massT: measureSchema('massT'),
  lengthM: measureSchema('lengthM').optional(),
});
export type Dimensions = z.infer<typeof dimensionsSchema>;

export const truckProfileSchema = dimensionsSchema.extend({
  id: z.string(),
  name: z.string().max(MAX_TRUCK_NAME_LENGTH).optional(),
  tightMarginHeightM: measureSchema('tightMarginHeightM').default(DEFAULT_MARGIN_M),
  tightMarginWidthM: measureSchema('tightMarginWidthM').default(DEFAULT_MARGIN_M),
  updatedAt: instantSchema,
});
export type TruckProfile = z.infer<typeof truckProfileSchema>;

/** What classification needs. Margins that are left out take the default. */
export type Truck = Dimensions &
  Partial<Pick<TruckProfile, 'tightMarginHeightM' | 'tightMarginWidthM'>>;

/** The largest truck that needs no permit or approved network. */
export const GENERAL_ACCESS = { heightM: 4.3, widthM: 2.55, lengthM: 19, massT: 42.5 } as const;

export function exceedsGeneralAccess(truck: Dimensions): boolean {
  return (
    truck.heightM > GENERAL_ACCESS.heightM ||
    truck.widthM > GENERAL_ACCESS.widthM ||
    truck.massT > GENERAL_ACCESS.massT ||
    (truck.lengthM ?? 0) > GENERAL_ACCESS.lengthM
  );
}
