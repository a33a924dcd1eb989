import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { logError } from './logger';

/**
 * Creates a store of plain values that is saved in AsyncStorage under `name`.
 * Await `store.persist.rehydrate()` before the first write, which would otherwise replace the saved state.
 */
export function createPersistedStore<State extends object>(name: string, initialState: State) {
  return create<State>()(
    persist(() => initialState, {
      name: `hoverspot.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      // Without `migrate`, zustand discards a state that was saved with another version.
      migrate: (savedState) => savedState as State,
      onRehydrateStorage: () => (_state, error) => {
        if (error) logError(`hydrate ${name}`, error);
      },
    }),
  );
}
