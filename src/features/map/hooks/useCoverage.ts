import { contains, padBounds } from '@truck-nav/core';
import { useRoughPosition } from '../../../store/locationStore';
import { useSyncStore } from '../../../store/syncStore';

const EDGE_M = 2000;

/** What the data covers, and whether the truck is known to be outside it. */
export function useCoverage() {
  const position = useRoughPosition();
  const bounds = useSyncStore(state => state.dataSet?.bounds);
  return {
    bounds,
    isOutside: Boolean(position && bounds && !contains(padBounds(bounds, EDGE_M), position)),
  };
}
