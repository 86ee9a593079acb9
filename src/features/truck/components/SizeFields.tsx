import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Chip, Text, Wrap } from '../../../shared/components';
import { SPACE } from '../../../shared/theme';
import type { TruckForm } from '../hooks/useTruckForm';
import { PRESETS } from '../utils/truckForm';
import { Field } from './Field';

const MEASURES = ['heightM', 'widthM', 'massT', 'lengthM'] as const;

export function SizeFields({ form }: { form: TruckForm }) {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control });
  return (
    <>
      <View>
        <Text variant="label" muted>
          {t('truck.presetsTitle')}
        </Text>
        <Wrap rowGap={0}>
          {(Object.keys(PRESETS) as (keyof typeof PRESETS)[]).map(preset => (
            <Chip
              key={preset}
              label={t(`truck.presets.${preset}`)}
              selected={MEASURES.every(measure => typed[measure] === PRESETS[preset][measure])}
              onPress={() =>
                MEASURES.forEach(measure =>
                  form.setValue(measure, PRESETS[preset][measure], {
                    shouldDirty: true,
                    shouldValidate: true,
                  }),
                )
              }
            />
          ))}
        </Wrap>
      </View>
      <Card>
        <Wrap gap={SPACE.md} top>
          {MEASURES.map(measure => (
            <Field key={measure} form={form} name={measure} />
          ))}
        </Wrap>
        <Field form={form} name="name" />
      </Card>
    </>
  );
}
