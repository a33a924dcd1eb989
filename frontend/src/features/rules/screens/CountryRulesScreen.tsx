import { FlashList } from '@shopify/flash-list';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { PullToRefresh } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { ListSkeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import type { CountryRule, Language } from '@/services/api-schema.gen';

import { RegimeBadge } from '../components/RegimeBadge';
import { searchCountries } from '../country-search';
import { useCountryRules } from '../hooks/use-country-rules';

function CountryRow({ rule, onPress }: { rule: CountryRule; onPress: () => void }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatAltitude } = useFormatter();
  const getCountryName = useCountryName();
  const altitudeM = rule.regime === 'open' ? rule.defaultMaxAltitudeM : null;
  return (
    <Card style={tw`mb-2`}>
      <ListRow
        title={getCountryName(rule.countryCode)}
        subtitle={altitudeM === null ? undefined : t('rules.altitudeLimit', { altitude: formatAltitude(altitudeM) })}
        accessory={<RegimeBadge regime={rule.regime} />}
        onPress={onPress}
      />
    </Card>
  );
}

export function CountryRulesScreen({ navigation }: RootScreenProps<'CountryRules'>) {
  const { tw } = useTheme();
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  const [query, setQuery] = useState('');
  const { data: rules, error, refetch } = useCountryRules();
  const matchingRules = useMemo(() => searchCountries(rules ?? [], query, language), [rules, query, language]);

  function renderEmptyList() {
    if (rules) return <EmptyState icon={SearchXIcon} title={t('rules.noMatch')} message={t('rules.noRuleMessage')} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  }

  return (
    <StackScreen title={t('rules.title')}>
      <View style={tw`px-4 pb-3 pt-1`}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('rules.search')} />
      </View>
      <FlashList
        data={matchingRules}
        keyExtractor={(rule) => rule.countryCode}
        renderItem={({ item: rule }) => (
          <CountryRow
            rule={rule}
            onPress={() => navigation.navigate('CountryRule', { countryCode: rule.countryCode })}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={tw`px-4 pb-6`}
      />
    </StackScreen>
  );
}
