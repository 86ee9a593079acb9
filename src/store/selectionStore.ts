import type { Hazard } from '@truck-nav/core';
import { create } from 'zustand';

interface SelectionState {
  /** What the Hazard Detail sheet shows, over whichever screen is open. */
  hazard?: Hazard;
  /** When a route gets there. Left out, the hazard is judged now. */
  passesAtMs?: number;
}

export const useSelectionStore = create<SelectionState>()(() => ({}));

export function showHazard(hazard: Hazard, passesAtMs?: number): void {
  useSelectionStore.setState({ hazard, passesAtMs });
}

export function closeHazard(): void {
  useSelectionStore.setState({ hazard: undefined, passesAtMs: undefined });
}
