import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useZoneSources } from '@/features/rules/hooks/use-zone-sources';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { CountryRule, CountryRuleInput } from '@/services/api-schema.gen';
import { requestConfirmation } from '@/services/dialog';

import { getRuleValues, hasOfficialCoverage, listCountrySources, ruleFormSchema } from '../rule-values';
import { saveCountryRule } from '../services/review.api';
import { useReviewMutation } from './use-review-mutation';

export type RuleForm = ReturnType<typeof useRuleForm>['form'];

export function useRuleForm(rule: CountryRule) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const country = useCountryName()(rule.countryCode);
  const sources = listCountrySources(useZoneSources(), rule.countryCode);
  const form = useForm({ resolver: zodResolver(ruleFormSchema), defaultValues: getRuleValues(rule) });
  const allowRemoval = useDiscardGuard(form.formState.isDirty);
  const mutation = useReviewMutation({
    send: (input: CountryRuleInput) => saveCountryRule(rule.countryCode, input),
    eventTypes: ['country_rules'],
    getSuccessMessage: () => t('review.rule.saved', { country }),
  });

  function confirmPublication(published: boolean): Promise<boolean> {
    const action = published ? 'publish' : 'withdraw';
    const isRisky = published && !hasOfficialCoverage(sources);
    return requestConfirmation({
      title: t(`review.rule.${action}.title`, { country }),
      message: t(isRisky ? 'review.rule.publish.riskMessage' : `review.rule.${action}.message`),
      confirmLabel: t(`review.rule.${action}.confirm`),
      isDestructive: isRisky || !published,
    });
  }

  function closeEditor() {
    allowRemoval();
    navigation.goBack();
  }

  /** Saves the form together with `published`, and asks first when that changes the publication. */
  function saveRule(published: boolean): Promise<void> {
    return form.handleSubmit(async (values) => {
      if (published !== rule.published && !(await confirmPublication(published))) return;
      mutation.mutate({ ...values, published, version: rule.version }, { onSuccess: closeEditor });
    })();
  }

  return { form, country, sources, saveRule, isSaving: mutation.isPending || mutation.isSuccess };
}
