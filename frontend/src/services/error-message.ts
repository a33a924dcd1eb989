import { ApiError } from './api-error';
import { i18n } from './i18n';

/** Returns the text that the user sees for `error`, in the app's language. */
export function getErrorMessage(error: unknown): string {
  const fallback = i18n.t('errors.unexpected');
  return error instanceof ApiError ? i18n.t(`errors.${error.code}`, { defaultValue: fallback }) : fallback;
}
