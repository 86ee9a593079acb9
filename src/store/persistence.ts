import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options for zustand's `persist`. Raise `version` and add a migration when the saved shape changes. */
export function savedAs<State, Saved>(
  name: string,
  version: number,
  partialize: (state: State) => Saved,
): PersistOptions<State, Saved> {
  return { name, version, partialize, storage: createJSONStorage(() => AsyncStorage) };
}
