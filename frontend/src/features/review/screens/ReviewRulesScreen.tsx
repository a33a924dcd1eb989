import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { StackScreen } from '@/components/StackScreen';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { searchCountries } from '@/features/rules/country-search';
import { useCountryRules } from '@/features/rules/hooks/use-country-rules';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import type { Language } from '@/services/api-schema.gen';

import { CardList } from '../components/CardList';
import { PublicationBadge } from '../components/PublicationBadge';

const FILTERS = ['all', 'published', 'unpublished'] as const;

export function ReviewRulesScreen({ navigation }: RootScreenProps<'ReviewRules'>) {
  const { tw } = useTheme();
  const { t, i18n } = useTranslation();
  const getCountryName = useCountryName();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { data: rules, error, refetch } = useCountryRules();
  const matchingRules = useMemo(() => {
    const filteredRules = rules?.filter(({ published }) => filter === 'all' || published === (filter === 'published'));
    return filteredRules && searchCountries(filteredRules, searchText, i18n.language as Language);
  }, [rules, filter, searchText, i18n.language]);

  return (
    <StackScreen title={t('review.rules.title')}>
      <View style={tw`gap-1 px-4 pt-1`}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('rules.search')} />
        <ChoiceChips
          values={FILTERS}
          selected={filter}
          getLabel={(name) => t(`review.rule.${name}`)}
          onSelect={setFilter}
        />
      </View>
      <CardList
        items={matchingRules}
        error={error}
        onRefresh={refetch}
        getKey={({ countryCode }) => countryCode}
        renderCard={({ countryCode, regime, published }) => (
          <Card>
            <ListRow
              title={getCountryName(countryCode)}
              subtitle={t(`rules.regime.${regime}`)}
              accessory={<PublicationBadge published={published} />}
              onPress={() => navigation.navigate('RuleEditor', { countryCode })}
            />
          </Card>
        )}
        emptyState={<EmptyState icon={SearchXIcon} title={t('rules.noMatch')} />}
      />
    </StackScreen>
  );
}
