import type { Guidance, HazardAhead, Plan, RouteCheck } from '@truck-nav/core';
import { create } from 'zustand';

interface GuidanceState {
  /** Present while a trip is under way. */
  live?: { plan: Plan; state: Guidance; check: RouteCheck };
  /** A blocked hazard ahead while no route is being followed. */
  warning?: HazardAhead;
  /** How many times faster than life a preview drive runs. */
  pace: number;
}

export const useGuidanceStore = create<GuidanceState>()(() => ({ pace: 1 }));
