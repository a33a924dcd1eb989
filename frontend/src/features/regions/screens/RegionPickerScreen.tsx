import { FlashList } from '@shopify/flash-list';
import ScanIcon from 'lucide-react-native/icons/scan';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { listCountryCodes } from '@/features/legality/country-names';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useAddress } from '@/features/location/hooks/use-address';
import { useMapStore } from '@/features/map/store';
import { searchCountries } from '@/features/rules/country-search';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import { getLanguage } from '@/services/i18n';

const COUNTRIES = listCountryCodes().map((countryCode) => ({ countryCode }));

export function RegionPickerScreen({ navigation }: RootScreenProps<'RegionPicker'>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const language = getLanguage();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => searchCountries(COUNTRIES, query, language), [query, language]);
  const viewport = useMapStore((state) => state.viewport);
  const townName = useAddress(viewport?.center ?? null).data?.place?.name ?? null;

  return (
    <StackScreen title={t('regions.add')}>
      <View style={tw`gap-3 px-4 pb-3 pt-1`}>
        {viewport && (
          <Card>
            <ListRow
              icon={ScanIcon}
              title={t('regions.visibleArea')}
              subtitle={townName ? t('regions.aroundTown', { town: townName }) : undefined}
              onPress={() => navigation.navigate('RegionPreview', { area: { bounds: viewport.bounds }, townName })}
            />
          </Card>
        )}
        <Text role="heading" variant="label" color="textMuted" style={tw`px-1`}>
          {t('regions.wholeCountry')}
        </Text>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('rules.search')} />
      </View>
      <FlashList
        data={countries}
        keyExtractor={({ countryCode }) => countryCode}
        renderItem={({ item: area }) => (
          <Card style={tw`mb-2`}>
            <ListRow
              title={getCountryName(area.countryCode)}
              onPress={() => navigation.navigate('RegionPreview', { area, townName: null })}
            />
          </Card>
        )}
        ListEmptyComponent={<EmptyState icon={SearchXIcon} title={t('rules.noMatch')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={tw`px-4 pb-6`}
      />
    </StackScreen>
  );
}
