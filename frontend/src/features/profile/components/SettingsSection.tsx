import { useNavigation } from '@react-navigation/native';
import InfoIcon from 'lucide-react-native/icons/info';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import RulerIcon from 'lucide-react-native/icons/ruler';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { usePreferencesStore } from '@/services/preferences';

import { listPreferenceOptions } from '../preference-options';

const PREFERENCE_ROWS = [
  { name: 'language', icon: LanguagesIcon },
  { name: 'units', icon: RulerIcon },
  { name: 'theme', icon: SunMoonIcon },
] as const;

export function SettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = usePreferencesStore();

  return (
    <ListSection title={t('profile.sections.settings')}>
      {PREFERENCE_ROWS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`profile.preferences.${name}`)}
          value={listPreferenceOptions(name, t).find(({ value }) => value === preferences[name])?.label}
          onPress={() => navigation.navigate('Preference', { name })}
        />
      ))}
      <ListRow icon={InfoIcon} title={t('profile.about.title')} onPress={() => navigation.navigate('About')} />
    </ListSection>
  );
}
