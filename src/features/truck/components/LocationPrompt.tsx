import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button, Dialog, Text } from '../../../shared/components';
import { requestLocation, useLocationStore } from '../../../store/locationStore';

const usePrompt = create(() => ({ isDue: false }));

export const explainLocation = (): void => usePrompt.setState({ isDue: true });

/** Explains why, before the system asks. */
export function LocationPrompt() {
  const { t } = useTranslation();
  const { isDue } = usePrompt();
  const isGranted = useLocationStore(state => state.permission === 'granted');
  if (!isDue || isGranted) return null;
  const close = () => usePrompt.setState({ isDue: false });
  return (
    <Dialog title={t('location.title')} onDismiss={close}>
      <Text>{t('location.why')}</Text>
      <Text muted>{t('location.privacy')}</Text>
      <Button
        icon="crosshairs-gps"
        label={t('location.allow')}
        onPress={() => {
          close();
          void requestLocation();
        }}
      />
      <Button kind="plain" label={t('location.notNow')} onPress={close} />
    </Dialog>
  );
}
