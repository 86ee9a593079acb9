import { FlashList } from '@shopify/flash-list';
import type { Instruction, JudgedHazard, Route, RouteCheck } from '@truck-nav/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Fill, ManeuverIcon, Row, Text } from '../../../shared/components';
import { formatDistance } from '../../../shared/format';
import { SPACE, TARGET } from '../../../shared/theme';
import { endTrip } from '../../../store/tripStore';
import { HazardRow } from '../../hazards';

type Line = string | JudgedHazard | Instruction;

function DetailLine({ line }: { line: Line }) {
  const { t } = useTranslation();
  if (typeof line === 'string')
    return (
      <Text role="heading" variant="heading" style={styles.heading}>
        {line}
      </Text>
    );
  if ('hazard' in line)
    return (
      <HazardRow
        {...line}
        where={t('map.list.along', { distance: formatDistance(line.hazard.alongM) })}
      />
    );
  return (
    <Row accessible gap={12} style={styles.turn}>
      <ManeuverIcon maneuver={line.maneuver} roundaboutExit={line.roundaboutExit} />
      <Fill>
        <Text>{line.text}</Text>
      </Fill>
      {line.distanceM > 0 && (
        <Text variant="label" muted maxScale={1.3}>
          {formatDistance(line.distanceM)}
        </Text>
      )}
    </Row>
  );
}

/** The hazards in order, then the turns, under a header that scrolls with them. */
export function RouteDetails({
  route,
  check,
  header,
}: {
  route: Route;
  check: RouteCheck;
  header: ReactElement;
}) {
  const { t } = useTranslation();
  const lines = useMemo(
    (): Line[] => [
      ...(check.hazards.length > 0 ? [t('routing.hazards')] : []),
      ...check.hazards,
      t('routing.turns'),
      ...route.instructions,
    ],
    [route, check, t],
  );
  return (
    <FlashList
      data={lines}
      getItemType={line =>
        typeof line === 'string' ? 'heading' : 'hazard' in line ? 'hazard' : 'turn'
      }
      renderItem={({ item }) => <DetailLine line={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Button kind="plain" icon="close" label={t('routing.clear')} onPress={endTrip} />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md },
  heading: { marginTop: SPACE.md },
  turn: { minHeight: TARGET.normal, paddingVertical: SPACE.xs },
});
