import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { ROUTE_COLOURS } from '../../../shared/map';
import { SIGN } from '../../../shared/theme';

const SIZE = 52;

/** `at` pins it to the screen, where it stays while the map glides beneath. */
export function TruckArrow({
  turnDeg = 0,
  at,
}: {
  turnDeg?: number;
  at?: { x: number; y: number };
}) {
  const { t } = useTranslation();
  const place = at && {
    position: 'absolute' as const,
    left: at.x - SIZE / 2,
    top: at.y - SIZE / 2,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.yourTruck')}
      style={[styles.arrow, place, { transform: [{ rotate: `${turnDeg}deg` }] }]}
    >
      <Svg width={SIZE} height={SIZE} viewBox="0 0 48 48">
        <Circle
          cx={24}
          cy={24}
          r={22}
          fill={SIGN.plate}
          stroke={ROUTE_COLOURS.casing}
          strokeWidth={2}
        />
        <Path d="M24 8L36 36L24 30L12 36z" fill={ROUTE_COLOURS.casing} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ arrow: { pointerEvents: 'none' } });
