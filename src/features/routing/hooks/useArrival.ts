import type { Route } from '@truck-nav/core';
import { useMinute } from '../../../shared/hooks/useMinute';
import { useTripStore } from '../../../store/tripStore';

export function useArrivalMs(route: Route): number {
  const nowMs = useMinute();
  return (useTripStore(trip => trip.departAtMs) ?? nowMs) + route.durationS * 1000;
}
