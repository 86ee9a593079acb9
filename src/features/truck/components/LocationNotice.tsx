import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { openLocationSettings } from '../../../shared/device/location';
import { requestLocation, useLocationStore } from '../../../store/locationStore';

/** Says what is lost while location is off, and leads to where it can be turned on. */
export function LocationNotice({ text }: { text: string }) {
  const { t } = useTranslation();
  const permission = useLocationStore(state => state.permission);
  const [needsHelp, setNeedsHelp] = useState(false);
  if (permission === 'granted') return null;
  if (permission === 'unasked')
    return (
      <Notice
        icon="crosshairs-off"
        text={text}
        detail={t('location.turnOn')}
        onPress={requestLocation}
      />
    );
  const detail = t(needsHelp ? 'location.inBrowser' : 'location.openSettings');
  return (
    <Notice
      icon="crosshairs-off"
      text={text}
      detail={detail}
      onPress={() => setNeedsHelp(!openLocationSettings())}
    />
  );
}
