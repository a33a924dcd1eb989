import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ChoiceChips';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';

import type { LicenceForm } from '../hooks/use-licence-form';
import { LICENCE_ICONS, LICENCE_TYPES } from '../licence-types';

function LicenceTypeField({ form }: { form: LicenceForm }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'type' });
  return (
    <Field label={t('licences.form.type')}>
      <ChoiceChips
        values={LICENCE_TYPES}
        selected={field.value}
        getLabel={(type) => t(`licences.types.${type}`)}
        getIcon={(type) => LICENCE_ICONS[type]}
        onSelect={field.onChange}
      />
    </Field>
  );
}

/** The pickers have no range, so that the user can correct either date first. */
function LicenceDateFields({ form }: { form: LicenceForm }) {
  const { t } = useTranslation();
  const issuedOn = useController({ control: form.control, name: 'issuedOn', rules: { deps: 'expiresOn' } });
  const expiresOn = useController({ control: form.control, name: 'expiresOn' });
  return (
    <>
      <DateField
        label={t('licences.form.issuedOn')}
        value={issuedOn.field.value}
        onChange={issuedOn.field.onChange}
        error={issuedOn.fieldState.error?.message}
      />
      <DateField
        label={t('licences.form.expiresOn')}
        placeholder={t('licences.noExpiry')}
        value={expiresOn.field.value}
        onChange={expiresOn.field.onChange}
        onClear={() => expiresOn.field.onChange(null)}
        error={expiresOn.fieldState.error?.message}
      />
    </>
  );
}

export function LicenceFields({ form }: { form: LicenceForm }) {
  const { t } = useTranslation();
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <>
      <LicenceTypeField form={form} />
      <FormTextField
        form={form}
        name="authority"
        nextName="number"
        label={t('licences.form.authority')}
        hint={type === 'insurance' ? t('licences.form.insurerHint') : undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="number"
        label={t('licences.form.number')}
        hint={type === 'registration' ? t('licences.form.operatorHint') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <LicenceDateFields form={form} />
    </>
  );
}
