import type { DockFilters, DockResults, LatLng } from '@truck-nav/core';
import { useMemo } from 'react';
import { useMinute } from '../../../shared/hooks/useMinute';
import { useTruck } from '../../../store/profileStore';
import { useDirectory } from './useDirectory';

export function useDockSearch(
  text: string,
  near?: LatLng,
  filters?: DockFilters,
): DockResults | undefined {
  const directory = useDirectory();
  const truck = useTruck();
  const nowMs = useMinute();
  const siftAtMs = filters?.openNow ? nowMs : 0;
  const order = useMemo(() => directory?.order(near), [directory, near]);
  const fails = useMemo(
    () => filters && directory?.sift(filters, truck, siftAtMs),
    [directory, filters, truck, siftAtMs],
  );
  return useMemo(
    () => order && directory?.search(text, order, fails),
    [directory, text, order, fails],
  );
}
