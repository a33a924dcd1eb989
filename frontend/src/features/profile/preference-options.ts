import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import MoonIcon from 'lucide-react-native/icons/moon';
import SunIcon from 'lucide-react-native/icons/sun';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';

import type { Preferences } from '@/services/preferences';

export type PreferenceName = keyof Preferences;

interface PreferenceOption {
  value: Preferences[PreferenceName];
  label: string;
  hint?: string;
  icon?: LucideIcon;
}

export function listPreferenceOptions(name: PreferenceName, t: TFunction): PreferenceOption[] {
  const system = {
    value: 'system',
    label: t('profile.options.system'),
    hint: t('profile.options.systemHint'),
  } as const;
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
        { ...system, icon: SunMoonIcon },
        { value: 'light', label: t('profile.options.light'), hint: t('profile.options.lightHint'), icon: SunIcon },
        { value: 'dark', label: t('profile.options.dark'), hint: t('profile.options.darkHint'), icon: MoonIcon },
      ];
  }
}
