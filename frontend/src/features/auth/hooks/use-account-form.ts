import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-message';
import { logError } from '@/services/logger';

interface AccountFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: Values;
  onSubmit: (values: Values) => Promise<unknown>;
  /** The refusals that belong beside a field. Any other failure becomes `formError`. */
  fieldRefusals?: Partial<Record<ApiErrorCode, { name: Path<Values>; message?: string }>>;
}

/** A form that is sent to the server at once. It keeps its input after a failure and shows the cause. */
export function useAccountForm<Values extends FieldValues>(options: AccountFormOptions<Values>) {
  const { t } = useTranslation();
  const form = useForm<Values>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues as DefaultValues<Values>,
  });
  const { errors, isSubmitting } = form.formState;

  function findFieldRefusal(error: unknown) {
    if (!(error instanceof ApiError)) return undefined;
    const invalidName = Object.keys(error.fields).find((name) => name in options.defaultValues);
    const invalidField = invalidName && { name: invalidName as Path<Values>, message: t('auth.errors.invalidValue') };
    return options.fieldRefusals?.[error.code] ?? (error.code === 'validation_failed' ? invalidField : undefined);
  }

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await options.onSubmit(values);
    } catch (error) {
      logError('submit account form', error);
      const refusal = findFieldRefusal(error);
      if (refusal) {
        form.setError(refusal.name, { message: refusal.message ?? getErrorMessage(error) }, { shouldFocus: true });
      } else {
        form.setError('root', { message: getErrorMessage(error) });
      }
    }
  });

  return {
    form,
    isSubmitting,
    formError: errors.root?.message,
    /** The Return key stays active while the button is disabled. */
    submit() {
      if (!isSubmitting) void handleSubmit();
    },
  };
}
