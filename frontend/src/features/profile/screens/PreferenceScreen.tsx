import CheckIcon from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import { usePreferencesStore } from '@/services/preferences';

import { listPreferenceOptions } from '../preference-options';

export function PreferenceScreen({ route }: RootScreenProps<'Preference'>) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { name } = route.params;
  const selectedValue = usePreferencesStore((preferences) => preferences[name]);
  const title = t(`profile.preferences.${name}`);

  return (
    <StackScreen title={title}>
      <ScreenScrollView>
        <View role="radiogroup" aria-label={title}>
          <ListSection footer={t(`profile.preferenceNotes.${name}`)}>
            {listPreferenceOptions(name, t).map(({ value, label, hint, icon }) => (
              <ListRow
                key={value}
                role="radio"
                aria-checked={value === selectedValue}
                icon={icon}
                title={label}
                subtitle={hint}
                trailingIcon={null}
                accessory={value === selectedValue && <CheckIcon size={ICON_SIZES.large} color={colors.accent} />}
                onPress={() => usePreferencesStore.setState({ [name]: value })}
              />
            ))}
          </ListSection>
        </View>
      </ScreenScrollView>
    </StackScreen>
  );
}
