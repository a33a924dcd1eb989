import { useNavigation } from '@react-navigation/native';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { RegistrationRow } from '@/features/planning/components/RegistrationRow';
import { AltitudeRow } from '@/features/rules/components/AltitudeRow';
import { RuleSummary } from '@/features/rules/components/RuleSummary';
import type { CountryRule } from '@/services/api-schema.gen';

import { useCountryName } from '../hooks/use-country-name';
import { useSourceTranslation } from '../hooks/use-source-translation';

export function CountryRuleSection({ rule }: { rule: CountryRule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCountryName = useCountryName();
  const { translateAuthority } = useSourceTranslation();
  const { countryCode, defaultMaxAltitudeM } = rule;
  return (
    <ListSection title={t('rules.rulesIn', { country: getCountryName(countryCode) })}>
      {defaultMaxAltitudeM !== null && <AltitudeRow altitudeM={defaultMaxAltitudeM} />}
      {rule.regime !== 'banned' && <RegistrationRow rule={rule} />}
      <RuleSummary rule={rule} />
      <ListRow
        icon={LandmarkIcon}
        title={t('rules.details')}
        subtitle={translateAuthority(rule.authority)}
        onPress={() => navigation.navigate('CountryRule', { countryCode })}
      />
    </ListSection>
  );
}
