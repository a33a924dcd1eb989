import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import type { CountryRule } from '@/services/api-schema.gen';

import { CountryList } from '../components/CountryList';
import { RegimeBadge } from '../components/RegimeBadge';
import { useCountryRules } from '../hooks/use-country-rules';

const SKELETON_ROW_COUNT = 7;

function CountryRow({ rule, onPress }: { rule: CountryRule; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatAltitude } = useFormatter();
  const getCountryName = useCountryName();
  const altitudeM = rule.regime === 'open' ? rule.defaultMaxAltitudeM : null;
  return (
    <ListRow
      title={getCountryName(rule.countryCode)}
      subtitle={altitudeM === null ? undefined : t('rules.altitudeLimit', { altitude: formatAltitude(altitudeM) })}
      badge={<RegimeBadge regime={rule.regime} />}
      onPress={onPress}
    />
  );
}

function CountryRowsSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`gap-2`}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Card key={index} style={tw`h-15 flex-row items-center justify-between px-3.5`}>
          <Skeleton style={tw`h-4 w-2/5`} />
          <Skeleton style={tw`h-6 w-24`} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function CountryRulesScreen({ navigation }: RootScreenProps<'CountryRules'>) {
  const { t } = useTranslation();
  const { data: rules, error, refetch } = useCountryRules();

  function renderEmptyState() {
    if (rules) return <EmptyState icon={SearchXIcon} title={t('rules.noMatch')} message={t('rules.noRuleMessage')} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <CountryRowsSkeleton />;
  }

  return (
    <StackScreen title={t('rules.title')}>
      <CountryList
        items={rules ?? []}
        renderRow={(rule) => (
          <CountryRow
            rule={rule}
            onPress={() => navigation.navigate('CountryRule', { countryCode: rule.countryCode })}
          />
        )}
        emptyState={renderEmptyState()}
        onRefresh={refetch}
      />
    </StackScreen>
  );
}
