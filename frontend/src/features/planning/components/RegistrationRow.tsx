import { useNavigation } from '@react-navigation/native';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useRegistrationText } from '@/features/rules/hooks/use-registration-text';
import type { CountryRule } from '@/services/api-schema.gen';

import { useChosenDrone } from '../hooks/use-chosen-drone';
import { getRegistrationNeed } from '../registration';

const NEED_TONES = { required: 'restricted', notRequired: 'accent', unknown: 'unknown' } as const;

/** Applies the registration rule to the chosen drone, and opens the choice of drone. */
export function RegistrationRow({ rule }: { rule: CountryRule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drone = useChosenDrone();
  const ruleText = useRegistrationText(rule);
  const need = drone && getRegistrationNeed(rule, drone);
  return (
    <ListRow
      icon={IdCardIcon}
      tone={need ? NEED_TONES[need] : 'accent'}
      title={need ? t(`planning.drone.${need}`, { drone: drone.label }) : t('rules.registration.title')}
      subtitle={ruleText}
      onPress={() => navigation.navigate('MyDrone')}
    />
  );
}
