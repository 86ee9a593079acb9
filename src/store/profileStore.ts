import type { TruckProfile } from '@truck-nav/core';
import { createSaved } from './persistence';

export const useProfileStore = createSaved<{ profile?: TruckProfile }>(
  {},
  { name: 'profile', version: 1, fields: ['profile'] },
);

function required(profile?: TruckProfile): TruckProfile {
  if (!profile) throw new Error('This needs a truck profile');
  return profile;
}

/** For screens that are shown only once a profile exists. */
export const useTruck = (): TruckProfile => required(useProfileStore(state => state.profile));
export const currentTruck = (): TruckProfile => required(useProfileStore.getState().profile);
