import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<ComponentProps<typeof FormTextField<Values, Values>>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
