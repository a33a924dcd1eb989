import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '@/services/api-error';
import { deferText, resolveText } from '@/services/deferred-text';
import { getErrorMessageKey } from '@/services/error-message';
import { logError } from '@/services/logger';

interface FieldRefusal<Values extends FieldValues> {
  name: Path<Values>;
  /** Defaults to the text of the error code. */
  messageKey?: ParseKeys;
}

interface AccountFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: Values;
  onSubmit: (values: Values) => Promise<unknown>;
  /** The refusals that belong beside a field. Any other failure becomes `formError`. */
  fieldRefusals?: Partial<Record<ApiErrorCode, FieldRefusal<Values>>>;
}

/** A form that is sent to the server at once. It keeps its input after a failure and shows the cause. */
export function useAccountForm<Values extends FieldValues>(options: AccountFormOptions<Values>) {
  const { t } = useTranslation();
  const form = useForm<Values>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues as DefaultValues<Values>,
  });
  const { errors, isSubmitting } = form.formState;

  function findFieldRefusal(error: unknown): FieldRefusal<Values> | undefined {
    if (!(error instanceof ApiError)) return undefined;
    if (error.code !== 'validation_failed') return options.fieldRefusals?.[error.code];
    const name = Object.keys(error.fields).find((fieldName) => fieldName in options.defaultValues);
    return name ? { name: name as Path<Values>, messageKey: 'auth.errors.invalidValue' } : undefined;
  }

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await options.onSubmit(values);
    } catch (error) {
      logError('submit account form', error);
      const refusal = findFieldRefusal(error);
      const message = deferText(refusal?.messageKey ?? getErrorMessageKey(error));
      if (refusal) form.setError(refusal.name, { message }, { shouldFocus: true });
      else form.setError('root', { message });
    }
  });

  return {
    form,
    isSubmitting,
    formError: errors.root?.message && resolveText(errors.root.message, t),
    /** The Return key stays active while the button is disabled. */
    submit() {
      if (!isSubmitting) void handleSubmit();
    },
  };
}
