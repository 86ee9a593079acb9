import { distanceM, eachNearby, type Hazard, type LatLng, type Status } from '@truck-nav/core';
import { useMemo } from 'react';
import { useMinute } from '../../../shared/hooks/useMinute';
import { useHazardStore } from '../../../store/hazardStore';
import { useTruck } from '../../../store/profileStore';

export interface NearbyHazard {
  hazard: Hazard;
  status: Status;
  awayM: number;
}

/** Nearest first. With no radius, every hazard. */
export function useNearbyHazards(centre: LatLng, radiusM?: number): NearbyHazard[] {
  const hazards = useHazardStore();
  const truck = useTruck();
  const nowMs = useMinute();
  return useMemo(() => {
    const statusOf = hazards.index.judge(truck, nowMs);
    const found: NearbyHazard[] = [];
    eachNearby(hazards.index, radiusM ? { centre, radiusM } : undefined, ({ hazard, kind }) => {
      found.push({ hazard, status: statusOf(kind), awayM: distanceM(centre, hazard) });
    });
    return found.sort((a, b) => a.awayM - b.awayM);
  }, [hazards, truck, nowMs, centre, radiusM]);
}
