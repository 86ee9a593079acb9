import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Marker, ROUTE_COLOURS } from '../../../shared/map';
import { RADIUS, SIGN } from '../../../shared/theme';
import { useLocationStore } from '../../../store/locationStore';

export function TruckDot() {
  const { t } = useTranslation();
  const fix = useLocationStore(state => state.fix);
  if (!fix) return null;
  return (
    <Marker at={fix}>
      <View accessible role="img" aria-label={t('map.yourTruck')} style={styles.dot} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: SIGN.plate,
    backgroundColor: ROUTE_COLOURS.core,
    boxShadow: '0 0 0 8px rgba(30, 155, 255, 0.25)',
    pointerEvents: 'none',
  },
});
