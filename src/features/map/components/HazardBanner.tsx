import { countNearby } from '@truck-nav/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Icon,
  Row,
  StatusBadge,
  Text,
  Touchable,
  Wrap,
  floatingPanel,
} from '../../../shared/components';
import { useMinute } from '../../../shared/hooks/useMinute';
import { goTo } from '../../../shared/navigation';
import { RADIUS, SPACE, TARGET, themedStyles } from '../../../shared/theme';
import { useHazardStore } from '../../../store/hazardStore';
import { useRoughPosition } from '../../../store/locationStore';
import { useTruck } from '../../../store/profileStore';

export function HazardBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const hazards = useHazardStore();
  const position = useRoughPosition();
  const truck = useTruck();
  const nowMs = useMinute();
  const counts = useMemo(
    () =>
      hazards.cache === 'whole' ? countNearby(hazards.index, position, truck, nowMs) : undefined,
    [hazards, position, truck, nowMs],
  );
  const scope = t(position ? 'map.within' : 'map.everywhere');
  const waiting = t(hazards.cache === 'none' ? 'map.notChecked' : 'map.loading');
  return (
    <Touchable
      accessibilityLabel={counts ? t('map.summary', { ...counts, scope }) : waiting}
      onPress={() => goTo('HazardList')}
      style={styles.banner}
    >
      <Row gap={0}>
        <Wrap gap={6} style={styles.counts}>
          {counts && (
            <StatusBadge status="blocked" count={counts.blocked} solid={counts.blocked > 0} />
          )}
          {counts && <StatusBadge status="tight" count={counts.tight} solid={counts.tight > 0} />}
          <Text variant="caption" maxScale={1.5} muted={Boolean(counts)}>
            {counts ? scope : waiting}
          </Text>
        </Wrap>
        <Icon name="chevron-right" size={20} />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(colours => ({
  banner: {
    ...floatingPanel(colours),
    borderRadius: RADIUS.xl,
    minHeight: TARGET.normal,
    justifyContent: 'center',
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: SPACE.xs,
  },
  counts: { flex: 1 },
}));
