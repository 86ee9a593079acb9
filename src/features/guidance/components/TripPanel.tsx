import type { Route } from '@truck-nav/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipBar, Panel, Row, Tag, Text, Wrap } from '../../../shared/components';
import { formatDistance, formatDuration, formatTimeAt } from '../../../shared/format';
import { RADIUS, SPACE, themedStyles } from '../../../shared/theme';
import { useGuidanceStore } from '../../../store/guidanceStore';
import { useTruck } from '../../../store/profileStore';
import { useSyncStore } from '../../../store/syncStore';
import { endTrip } from '../../../store/tripStore';
import { truckSize } from '../../truck';
import { missTurn } from '../utils/previewDrive';

const PACES = [1, 2, 4, 8];

export function SpeedRing() {
  const { t } = useTranslation();
  const value = useGuidanceStore(({ live, pace }) =>
    Math.round(((live?.state.progress.fix?.speedMps ?? 0) * 3.6) / pace),
  );
  return (
    <Panel
      accessible
      role="img"
      aria-label={t('guidance.speed', { value })}
      style={useStyles().ring}
    >
      <Text variant="title" maxScale={1}>
        {value}
      </Text>
      <Text variant="small" muted maxScale={1} style={useStyles().unit}>
        {t('guidance.kmh')}
      </Text>
    </Panel>
  );
}

export function PreviewControls() {
  const { t } = useTranslation();
  const pace = useGuidanceStore(state => state.pace);
  return (
    <ChipBar>
      <View style={useStyles().mark}>
        <Tag solid tone="info" icon="flask" text={t('guidance.simulation')} />
      </View>
      <Chip
        label={t('guidance.pace', { pace })}
        onPress={() =>
          useGuidanceStore.setState({ pace: PACES[(PACES.indexOf(pace) + 1) % PACES.length] })
        }
      />
      <Chip label={t('guidance.missTurn')} onPress={missTurn} />
    </ChipBar>
  );
}

export function TripFigures({ route }: { route: Route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const live = useGuidanceStore(state => state.live);
  const size = truckSize(useTruck());
  const isDemo = useSyncStore(state => state.dataSet?.demo);
  if (!live) return null;
  const { route: measure } = live.plan;
  const { alongM } = live.state.progress;
  const leftS = measure.secondsAt(measure.lengthM) - measure.secondsAt(alongM);
  const figures = {
    distance: formatDistance(measure.lengthM - alongM),
    time: formatDuration(leftS),
    arrival: formatTimeAt(Date.now() + leftS * 1000, Date.now(), route.destination.timezone),
  };
  return (
    <>
      <Wrap top style={styles.figures}>
        {(['distance', 'time', 'arrival'] as const).map(name => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="title" maxScale={1.15}>
              {figures[name]}
            </Text>
            <Text variant="small" muted maxScale={1.3}>
              {t(`guidance.${name}`)}
            </Text>
          </View>
        ))}
      </Wrap>
      <Row>
        <Text variant="label" muted maxScale={1.2} style={styles.size}>
          {isDemo ? `${size}\n${t('common.demoData')}` : size}
        </Text>
        <Button
          large
          kind="danger"
          label={t('guidance.end')}
          onPress={endTrip}
          style={styles.end}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles(colours => ({
  ring: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colours.accent,
    pointerEvents: 'none',
  },
  unit: { marginTop: -SPACE.xs },
  mark: { justifyContent: 'center' },
  figures: { justifyContent: 'space-around' },
  figure: { alignItems: 'center' },
  size: { flex: 1 },
  end: { minWidth: 96 },
}));
