import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/use-formatter';
import type { CountryRule } from '@/services/api-schema.gen';

/** Words for which drones `rule` requires registration. */
export function useRegistrationText(rule: CountryRule): string {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  if (rule.registration !== 'by_weight') return t(`rules.registration.${rule.registration}`);
  if (rule.registrationAboveG === null) return t('rules.registration.unknown');

  const weightKey = rule.registrationIncludesThreshold ? 'rules.registration.from' : 'rules.registration.above';
  const weightText = t(weightKey, { weight: formatWeight(rule.registrationAboveG) });
  if (!rule.registrationIfCamera) return weightText;
  const cameraText = rule.cameraRuleMinWeightG
    ? t('rules.registration.cameraFrom', { weight: formatWeight(rule.cameraRuleMinWeightG) })
    : t('rules.registration.camera');
  return `${weightText} ${cameraText}`;
}
