import { checkRoute, hazardsAlong, measured, type Route, type RouteCheck } from '@truck-nav/core';
import { useMemo } from 'react';
import { useMinute } from '../../../shared/hooks/useMinute';
import { useHazardStore } from '../../../store/hazardStore';
import { useTruck } from '../../../store/profileStore';
import { useTripStore } from '../../../store/tripStore';

/** A route's hazards, checked again after every sync and profile change, and as the clock moves. */
export function useRouteCheck(route: Route): RouteCheck;
export function useRouteCheck(route?: Route): RouteCheck | undefined;
export function useRouteCheck(route?: Route): RouteCheck | undefined {
  const hazards = useHazardStore();
  const truck = useTruck();
  const nowMs = useMinute();
  const departAtMs = useTripStore(trip => trip.departAtMs);
  const along = useMemo(
    () => route && hazardsAlong(measured(route), hazards.index),
    [route, hazards],
  );
  return useMemo(
    () => route && along && checkRoute(measured(route), along, truck, departAtMs ?? nowMs),
    [route, along, truck, departAtMs, nowMs],
  );
}
