import type { TruckProfile } from '@truck-nav/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './persistence';

interface ProfileState {
  profile?: TruckProfile;
}

export const useProfileStore = create<ProfileState>()(
  persist(
    (): ProfileState => ({}),
    savedAs('profile', 1, ({ profile }) => ({ profile })),
  ),
);

/** For screens that are shown only once a profile exists. */
export function useTruck(): TruckProfile {
  const profile = useProfileStore(state => state.profile);
  if (!profile) throw new Error('This screen needs a truck profile');
  return profile;
}
