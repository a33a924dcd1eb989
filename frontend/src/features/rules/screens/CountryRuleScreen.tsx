import BookXIcon from 'lucide-react-native/icons/book-x';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { LinkRow } from '@/features/legality/components/LinkRow';
import { SourceRow } from '@/features/legality/components/SourceRow';
import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useSourceTranslation } from '@/features/legality/hooks/use-source-translation';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import type { CountryRule, ZoneSource } from '@/services/api-schema.gen';

import { AltitudeRow } from '../components/AltitudeRow';
import { NoOfficialZonesNotice } from '../components/NoOfficialZonesNotice';
import { RegimeBadge } from '../components/RegimeBadge';
import { RuleSummary } from '../components/RuleSummary';
import { useCountryRules } from '../hooks/use-country-rules';
import { useRegistrationText } from '../hooks/use-registration-text';
import { useZoneSources } from '../hooks/use-zone-sources';

function RuleDetails({ rule, sources }: { rule: CountryRule; sources: ZoneSource[] }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const getCountryName = useCountryName();
  const { translateAuthority } = useSourceTranslation();
  const registrationText = useRegistrationText(rule);
  return (
    <>
      <View style={tw`gap-2`}>
        <Text role="heading" variant="display">
          {getCountryName(rule.countryCode)}
        </Text>
        <RegimeBadge regime={rule.regime} />
        <Text color="textMuted">{t(`rules.regimeMeaning.${rule.regime}`)}</Text>
      </View>
      <NoOfficialZonesNotice countryCode={rule.countryCode} />
      <ListSection title={t('rules.generalRules')}>
        {rule.defaultMaxAltitudeM !== null && <AltitudeRow altitudeM={rule.defaultMaxAltitudeM} />}
        {rule.regime !== 'banned' && (
          <ListRow icon={IdCardIcon} title={t('rules.registration.title')} subtitle={registrationText} />
        )}
        <RuleSummary rule={rule} />
      </ListSection>
      <ListSection
        title={t('legality.sources')}
        footer={t('rules.reviewed', { date: formatCalendarDate(rule.reviewedOn) })}
      >
        <LinkRow icon={LandmarkIcon} title={translateAuthority(rule.authority)} url={rule.authorityUrl} />
        {rule.officialMapUrl ? (
          <LinkRow icon={MapIcon} title={t('rules.officialMap')} url={rule.officialMapUrl} />
        ) : null}
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
      </ListSection>
    </>
  );
}

function RuleSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`gap-3`}>
      <Skeleton style={tw`h-9 w-3/5`} />
      <Skeleton style={tw`h-6 w-28`} />
      <Skeleton style={tw`h-4 w-4/5`} />
      <Skeleton style={tw`mt-4 h-64 rounded-card`} />
    </SkeletonGroup>
  );
}

export function CountryRuleScreen({ route }: RootScreenProps<'CountryRule'>) {
  const { countryCode } = route.params;
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const { data: rules, error, refetch } = useCountryRules();
  const sources = useZoneSources().filter(({ countryCodes }) => countryCodes.includes(countryCode));

  function renderContent() {
    if (!rules) return error ? <ErrorState error={error} onRetry={refetch} /> : <RuleSkeleton />;
    const rule = rules.find((candidate) => candidate.countryCode === countryCode);
    if (rule) return <RuleDetails rule={rule} sources={sources} />;
    return <EmptyState icon={BookXIcon} title={getCountryName(countryCode)} message={t('rules.noRuleMessage')} />;
  }

  return (
    <StackScreen title={t('rules.title')}>
      <ScreenScrollView onRefresh={refetch}>{renderContent()}</ScreenScrollView>
    </StackScreen>
  );
}
