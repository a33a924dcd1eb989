import type { TFunction } from 'i18next';

import type { Preferences } from '@/services/preferences';

export type PreferenceName = keyof Preferences;

interface PreferenceOption {
  value: Preferences[PreferenceName];
  label: string;
  hint?: string;
}

export function listPreferenceOptions(name: PreferenceName, t: TFunction): PreferenceOption[] {
  const system = { value: 'system', label: t('profile.options.system') } as const;
  switch (name) {
    case 'language':
      // Each language has its own name, so it can be found from any other.
      return [
        system,
        { value: 'en', label: 'English' },
        { value: 'fr', label: 'Français' },
        { value: 'de', label: 'Deutsch' },
      ];
    case 'units':
      return [
        { value: 'metric', label: t('profile.options.metric'), hint: t('profile.options.metricHint') },
        { value: 'imperial', label: t('profile.options.imperial'), hint: t('profile.options.imperialHint') },
      ];
    case 'theme':
      return [
        system,
        { value: 'light', label: t('profile.options.light'), hint: t('profile.options.lightHint') },
        { value: 'dark', label: t('profile.options.dark') },
      ];
  }
}
