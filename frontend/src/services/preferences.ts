import type { ColorScheme } from '@/constants/theme';

import type { Language } from './api-schema.gen';
import { createPersistedStore } from './persisted-store';

export type UnitSystem = 'metric' | 'imperial';

export interface Preferences {
  language: Language | 'system';
  theme: ColorScheme | 'system';
  units: UnitSystem;
}

export const usePreferencesStore = createPersistedStore<Preferences>('preferences', {
  language: 'system',
  theme: 'system',
  units: 'metric',
});
