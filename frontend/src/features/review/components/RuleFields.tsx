import SquareIcon from 'lucide-react-native/icons/square';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { useTheme } from '@/hooks/use-theme';

import type { RuleForm } from '../hooks/use-rule-form';
import { MAX_SUMMARY_LENGTH, REGISTRATION_REQUIREMENTS } from '../rule-values';

function FlagChip({ form, name }: { form: RuleForm; name: 'registrationIncludesThreshold' | 'registrationIfCamera' }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  return (
    <Chip
      label={t(`review.rule.${name}`)}
      icon={field.value ? SquareCheckIcon : SquareIcon}
      isSelected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}

function RegistrationFields({ form }: { form: RuleForm }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'registration' });

  function selectRequirement(requirement: typeof field.value) {
    // An invalid weight in the hidden field would block the save without a visible error.
    if (requirement !== 'by_weight') form.resetField('registrationAboveG');
    field.onChange(requirement);
  }

  return (
    <>
      <Field label={t('rules.registration.title')}>
        <ChoiceChips
          values={REGISTRATION_REQUIREMENTS}
          selected={field.value}
          getLabel={(requirement) => t(`review.rule.registration.${requirement}`)}
          onSelect={selectRequirement}
        />
      </Field>
      {field.value === 'by_weight' && (
        <View style={tw`gap-1`}>
          <FormTextField form={form} name="registrationAboveG" label={t('review.rule.weight')} inputMode="numeric" />
          <View style={tw`flex-row flex-wrap gap-x-2`}>
            <FlagChip form={form} name="registrationIncludesThreshold" />
            <FlagChip form={form} name="registrationIfCamera" />
          </View>
        </View>
      )}
    </>
  );
}

export function RuleFields({ form }: { form: RuleForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField form={form} name="defaultMaxAltitudeM" label={t('review.altitude')} inputMode="numeric" />
      <RegistrationFields form={form} />
      <FormTextField
        form={form}
        name="summary"
        label={t('review.rule.summary')}
        hint={t('review.rule.summaryHint')}
        characterLimit={MAX_SUMMARY_LENGTH}
        multiline
      />
      <FormTextField form={form} name="authority" nextName="officialMapUrl" label={t('rules.authority')} />
      <FormTextField
        form={form}
        name="officialMapUrl"
        label={t('rules.officialMap')}
        placeholder={t('common.optional')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
