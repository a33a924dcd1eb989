import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCountryName } from '@/features/legality/hooks/use-country-name';
import { useZoneSources } from '@/features/rules/hooks/use-zone-sources';
import { fetchCountryRules } from '@/features/rules/services/rule-queries';
import { ApiError } from '@/services/api-error';
import type { CountryRule, CountryRuleInput } from '@/services/api-schema.gen';
import { deferText } from '@/services/deferred-text';
import { requestConfirmation } from '@/services/dialog';

import { getRuleValues, hasOfficialCoverage, listCountrySources, ruleFormSchema } from '../rule-values';
import { saveCountryRule } from '../services/review.api';
import { useCloseEditor } from './use-close-editor';
import { useReviewMutation } from './use-review-mutation';

export type RuleForm = ReturnType<typeof useRuleForm>['form'];

export function useRuleForm(rule: CountryRule) {
  const { t } = useTranslation();
  const country = useCountryName()(rule.countryCode);
  const sources = listCountrySources(useZoneSources(), rule.countryCode);
  const form = useForm({ resolver: zodResolver(ruleFormSchema), defaultValues: getRuleValues(rule) });
  const closeEditor = useCloseEditor(form.formState.isDirty);

  /** An import can withdraw a rule without changing its version. Saving the outdated `published` would publish it. */
  async function sendRule(input: CountryRuleInput) {
    const latestRules = await fetchCountryRules();
    const latestRule = latestRules.find(({ countryCode }) => countryCode === rule.countryCode);
    if (latestRule?.published !== rule.published) throw new ApiError('version_conflict');
    await saveCountryRule(rule.countryCode, input);
  }

  const mutation = useReviewMutation({
    send: sendRule,
    eventTypes: ['country_rules'],
    getSuccessMessage: () => t('review.rule.saved', { country }),
    onSuccess: () => closeEditor(),
    resubmit: ({ published }) => void saveRule(published),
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

  /** Saves the form together with `published`, and asks first when that changes the publication. */
  function saveRule(published: boolean): Promise<void> {
    return form.handleSubmit(async (values) => {
      if (published && values.defaultMaxAltitudeM === null) {
        const message = deferText('review.rule.altitudeRequired');
        return form.setError('defaultMaxAltitudeM', { message }, { shouldFocus: true });
      }
      if (published !== rule.published && !(await confirmPublication(published))) return;
      mutation.sendInput({ ...values, published, version: rule.version });
    })();
  }

  return { form, country, sources, saveRule, isSaving: mutation.isSending };
}
