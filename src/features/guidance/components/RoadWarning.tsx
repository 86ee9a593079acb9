import { classify } from '@truck-nav/core';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACE } from '../../../shared/theme';
import { useGuidanceStore } from '../../../store/guidanceStore';
import { currentTruck } from '../../../store/profileStore';
import { HazardCard } from './HazardCard';

export function WarningCard() {
  const warning = useGuidanceStore(state => state.warning);
  return warning ? (
    <HazardCard
      {...warning}
      classification={classify(warning.hazard, currentTruck(), Date.now())}
    />
  ) : null;
}

/** Over any screen, for a truck that is moving with no route. */
export function RoadWarning() {
  const { top } = useSafeAreaInsets();
  const isShown = useGuidanceStore(state => state.warning !== undefined && !state.live);
  if (!isShown) return null;
  return (
    <View role="alert" style={[styles.floating, { top: top + SPACE.sm }]}>
      <WarningCard />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, maxWidth: MAX_CONTENT_WIDTH },
});
