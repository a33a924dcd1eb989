import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useCurrentTimeMs } from '@/features/legality/hooks/use-current-time';
import { VERDICT_ICONS } from '@/features/legality/icons';
import { hasRuleExpired } from '@/features/legality/verdict';

import { useCountryRules } from '../hooks/use-country-rules';

/** Says that no check in the country can be allowed. A country that bans drones or requires a permit needs no notice. */
export function NoOfficialZonesNotice({ countryCode }: { countryCode: string }) {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const rules = useCountryRules().data;
  if (!rules) return null;

  const rule = rules.find((candidate) => candidate.countryCode === countryCode);
  const lacksOfficialZones = !rule || (rule.regime === 'open' && (!rule.published || hasRuleExpired(rule, nowMs)));
  return lacksOfficialZones ? <Banner icon={VERDICT_ICONS.unknown} message={t('rules.noOfficialZones')} /> : null;
}
