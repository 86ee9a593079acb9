import {
  DEFAULT_MARGIN_M,
  PROFILE_RANGES,
  measureSchema,
  type ProfileMeasure,
  type TruckProfile,
} from '@truck-nav/core';
import { z } from 'zod';
import { t } from '../../../i18n';
import { formatMetres, formatTonnes } from '../../../shared/format';

export const PRESETS = {
  rigid: { heightM: '4.3', widthM: '2.5', lengthM: '12.5', massT: '22.5' },
  semi: { heightM: '4.3', widthM: '2.5', lengthM: '19', massT: '42.5' },
  bDouble: { heightM: '4.3', widthM: '2.5', lengthM: '26', massT: '62.5' },
  carrier: { heightM: '4.6', widthM: '2.5', lengthM: '19', massT: '42.5' },
};

function measureField(measure: ProfileMeasure) {
  const { min, max, unit } = PROFILE_RANGES[measure];
  const name = t(`truck.measures.${measure}`);
  const bound = (value: number) => (max < 10 ? value.toFixed(1) : String(value));
  const typed = new RegExp(`^(\\d*[.,]?\\d*)\\s*${unit}?$`, 'i');
  return z.string().transform((text, context) => {
    const value = Number(typed.exec(text.trim())?.[1].replace(',', '.'));
    if (measureSchema(measure).safeParse(value).success) return value;
    const inRange = value >= min && value <= max;
    context.addIssue(
      inRange
        ? t('truck.tooPrecise', { measure: name })
        : t('truck.outOfRange', { measure: name, min: bound(min), max: bound(max), unit }),
    );
    return z.NEVER;
  });
}

export const truckFormSchema = z.object({
  name: z
    .string()
    .trim()
    .transform(name => name || undefined),
  heightM: measureField('heightM'),
  widthM: measureField('widthM'),
  massT: measureField('massT'),
  lengthM: z
    .string()
    .trim()
    .transform(text => text || undefined)
    .pipe(measureField('lengthM').optional()),
  tightMarginHeightM: measureField('tightMarginHeightM'),
  tightMarginWidthM: measureField('tightMarginWidthM'),
});
export type TruckFields = z.input<typeof truckFormSchema>;
export type TruckValues = z.output<typeof truckFormSchema>;

export function fieldsOf(profile?: TruckProfile): TruckFields {
  const text = (value?: number) => value?.toString() ?? '';
  return {
    name: profile?.name ?? '',
    heightM: text(profile?.heightM),
    widthM: text(profile?.widthM),
    massT: text(profile?.massT),
    lengthM: text(profile?.lengthM),
    tightMarginHeightM: text(profile?.tightMarginHeightM ?? DEFAULT_MARGIN_M),
    tightMarginWidthM: text(profile?.tightMarginWidthM ?? DEFAULT_MARGIN_M),
  };
}

export const toProfile = (values: TruckValues): TruckProfile => ({
  ...values,
  id: 'truck',
  updatedAt: new Date().toISOString(),
});

export function truckSize({ heightM, widthM, massT }: TruckProfile): string {
  return [formatMetres(heightM), formatMetres(widthM), formatTonnes(massT)].join(' • ');
}
