import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Dialog, Screen, Text, Wrap } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { SPACE } from '../../../shared/theme';
import { useProfileStore, useTruck } from '../../../store/profileStore';
import { Field } from '../components/Field';
import { SizeFields } from '../components/SizeFields';
import { useTruckForm } from '../hooks/useTruckForm';
import { toProfile } from '../utils/truckForm';

export function TruckProfileScreen({ navigation }: ScreenProps<'TruckProfile'>) {
  const { t } = useTranslation();
  const form = useTruckForm(useTruck());
  const { isDirty, isSubmitSuccessful } = form.formState;
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);
  const save = form.handleSubmit(values =>
    useProfileStore.setState({ profile: toProfile(values) }),
  );
  const stay = () => setLeaving(undefined);
  return (
    <Screen
      scroll
      title={t('truck.profile')}
      onBack={navigation.goBack}
      footer={<Button large label={t('truck.save')} onPress={() => void save()} />}
    >
      <SizeFields form={form} />
      <Card>
        <Text variant="heading">{t('truck.marginsTitle')}</Text>
        <Text variant="caption" muted>
          {t('truck.marginsHelp')}
        </Text>
        <Wrap gap={SPACE.md} top>
          <Field form={form} name="tightMarginHeightM" />
          <Field form={form} name="tightMarginWidthM" />
        </Wrap>
      </Card>
      {leaving && (
        <Dialog title={t('truck.discardTitle')} onDismiss={stay}>
          <Button label={t('truck.keepEditing')} onPress={stay} />
          <Button
            kind="plain"
            label={t('truck.discard')}
            onPress={() => navigation.dispatch(leaving)}
          />
        </Dialog>
      )}
    </Screen>
  );
}
