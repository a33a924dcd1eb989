import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { CountryList } from '@/features/rules/components/CountryList';
import { useCountryRules } from '@/features/rules/hooks/use-country-rules';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { PublicationBadge } from '../components/PublicationBadge';

const FILTERS = ['all', 'published', 'unpublished'] as const;

export function ReviewRulesScreen({ navigation }: RootScreenProps<'ReviewRules'>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { data: rules, error, refetch } = useCountryRules();
  const filteredRules = useMemo(
    () => rules?.filter(({ published }) => filter === 'all' || published === (filter === 'published')) ?? [],
    [rules, filter],
  );

  function renderEmptyState() {
    if (rules) return <EmptyState icon={SearchXIcon} title={t('rules.noMatch')} message={t('review.rules.noMatch')} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  }

  return (
    <StackScreen title={t('review.rules.title')}>
      <View style={tw`px-4`}>
        <ChoiceChips
          values={FILTERS}
          selected={filter}
          getLabel={(name) => t(`review.rule.${name}`)}
          onSelect={setFilter}
        />
      </View>
      <CountryList
        items={filteredRules}
        renderRow={({ countryCode, regime, published }) => (
          <ListRow
            title={getCountryName(countryCode)}
            subtitle={t(`rules.regime.${regime}`)}
            badge={<PublicationBadge published={published} />}
            onPress={() => navigation.navigate('RuleEditor', { countryCode })}
          />
        )}
        emptyState={renderEmptyState()}
        onRefresh={refetch}
      />
    </StackScreen>
  );
}
