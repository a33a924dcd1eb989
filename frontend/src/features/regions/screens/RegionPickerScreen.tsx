import { useNavigation } from '@react-navigation/native';
import ScanIcon from 'lucide-react-native/icons/scan';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { listCountryCodes } from '@/features/legality/country-names';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useAddress } from '@/features/location/hooks/use-address';
import { useMapStore } from '@/features/map/store';
import { CountryList } from '@/features/rules/components/CountryList';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

const COUNTRIES = listCountryCodes().map((countryCode) => ({ countryCode }));

function VisibleAreaCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewport = useMapStore((state) => state.viewport);
  const townName = useAddress(viewport?.center ?? null).data?.place?.name ?? null;
  if (!viewport) return null;
  return (
    <Card>
      <ListRow
        icon={ScanIcon}
        title={t('regions.visibleArea')}
        subtitle={townName ? t('regions.aroundTown', { town: townName }) : undefined}
        onPress={() => navigation.navigate('RegionPreview', { area: { bounds: viewport.bounds }, townName })}
      />
    </Card>
  );
}

export function RegionPickerScreen({ navigation }: RootScreenProps<'RegionPicker'>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  return (
    <StackScreen title={t('regions.add')}>
      <CountryList
        items={COUNTRIES}
        header={
          <View style={tw`gap-4 pb-2`}>
            <VisibleAreaCard />
            <Text role="heading" variant="label" color="textMuted" style={tw`px-1`}>
              {t('regions.wholeCountry')}
            </Text>
          </View>
        }
        renderRow={(area) => (
          <ListRow
            title={getCountryName(area.countryCode)}
            onPress={() => navigation.navigate('RegionPreview', { area, townName: null })}
          />
        )}
        emptyState={<EmptyState icon={SearchXIcon} title={t('rules.noMatch')} message={t('regions.noMatchMessage')} />}
      />
    </StackScreen>
  );
}
