import { ALERTS, SEVERITY, classify } from '@truck-nav/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../../../shared/components';
import { nameWithLimit } from '../../../shared/format';
import { MAX_CONTENT_WIDTH, SPACE } from '../../../shared/theme';
import { useGuidanceStore } from '../../../store/guidanceStore';
import { currentTruck } from '../../../store/profileStore';
import { useTripStore } from '../../../store/tripStore';
import { LocationNotice } from '../../truck';
import { isAhead, unconfirmed } from '../utils/unconfirmed';
import { HazardCard } from './HazardCard';

const SHOWN_WITHIN_M = 2 * ALERTS.firstM;

function WarningCard() {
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

/** What the driver must know now, under the turn panel. */
export function Alerts() {
  const { t } = useTranslation();
  const live = useGuidanceStore(state => state.live);
  const { confirmedHazardIds, simulated } = useTripStore();
  if (!live) return null;
  const {
    phase,
    weakGps,
    progress: { alongM },
  } = live.state;
  const surprises = unconfirmed(live.check, alongM, confirmedHazardIds);
  // The worst of those close ahead, so that a long run of wires cannot hide a bridge.
  const [next] = live.check.hazards
    .filter(
      judged =>
        judged.classification.status !== 'clear' &&
        isAhead(judged, alongM) &&
        judged.hazard.alongM - alongM < SHOWN_WITHIN_M,
    )
    .sort((a, b) => SEVERITY[b.classification.status] - SEVERITY[a.classification.status]);
  const accept = () =>
    useTripStore.setState({
      confirmedHazardIds: [...confirmedHazardIds, ...surprises.map(({ hazard }) => hazard.id)],
    });
  return (
    <>
      {surprises.length > 0 && (
        <Notice
          solid
          tone="blocked"
          text={t('guidance.newlyBlocked')}
          detail={`${surprises.map(({ hazard }) => nameWithLimit(hazard)).join('; ')}. ${t('guidance.acknowledge')}`}
          onPress={accept}
        />
      )}
      {phase === 'on_route' ? (
        next && <HazardCard {...next} aheadM={next.hazard.alongM - alongM} />
      ) : (
        <WarningCard />
      )}
      {weakGps && <Notice tone="tight" icon="satellite-variant" text={t('guidance.weakGps')} />}
      {!simulated && <LocationNotice text={t('guidance.noLocation')} />}
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, maxWidth: MAX_CONTENT_WIDTH },
});
