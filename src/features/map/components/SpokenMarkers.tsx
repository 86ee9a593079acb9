import {
  SEVERITY,
  type Cluster,
  type Hazard,
  type LatLng,
  type Marker as HazardMarker,
} from '@truck-nav/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { announcement } from '../../../shared/format';
import { Marker, type MapView } from '../../../shared/map';
import { RADIUS } from '../../../shared/theme';
import { nearestInView } from '../utils/areas';

interface Props {
  view: MapView;
  markers: HazardMarker[];
  clusters: Cluster[];
  onHazard(hazard: Hazard): void;
  onCluster(at: LatLng): void;
}

const HazardTarget = memo(function HazardTargetView({
  hazard,
  status,
  onHazard,
}: HazardMarker & Pick<Props, 'onHazard'>) {
  return (
    <Marker at={hazard}>
      <Pressable
        role="button"
        aria-label={announcement(hazard, status)}
        onPress={() => onHazard(hazard)}
        style={styles.target}
      />
    </Marker>
  );
});

/** A screen reader cannot see what the map draws, so the nearest markers each get a real view on top. */
export function SpokenMarkers({ view, markers, clusters, onHazard, onCluster }: Props) {
  const { t } = useTranslation();
  const nearest = nearestInView(
    [...markers, ...clusters],
    item => ('hazard' in item ? item.hazard : item),
    view,
  );
  return nearest
    .sort((a, b) => SEVERITY[a.status] - SEVERITY[b.status])
    .map(item =>
      'hazard' in item ? (
        <HazardTarget key={item.hazard.id} {...item} onHazard={onHazard} />
      ) : (
        <Marker key={`${item.lat},${item.lng}`} at={item}>
          <Pressable
            role="button"
            aria-label={t('map.cluster', {
              total: item.count,
              status: t(`common.status.${item.status}`),
            })}
            onPress={() => onCluster(item)}
            style={styles.target}
          />
        </Marker>
      ),
    );
}

const styles = StyleSheet.create({ target: { width: 48, height: 48, borderRadius: RADIUS.pill } });
