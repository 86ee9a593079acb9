import type { HazardType, Status } from '@truck-nav/core';
import { Image } from 'react-native';
import markerImages from '../../../shared/map/markerImages.json';

/** The very marker that the map draws. */
export function HazardMark({
  type,
  status,
  size = 40,
}: {
  type: HazardType;
  status: Status;
  size?: number;
}) {
  return (
    <Image
      aria-hidden
      source={{ uri: markerImages[`${status}-${type}`] }}
      style={{ width: size, height: size }}
    />
  );
}
