import type { ParseKeys } from 'i18next';

import { ApiError } from './api-error';
import { i18n } from './i18n';

/** A newer server can send a code that this release has no text for. */
export function getErrorMessageKey(error: unknown): ParseKeys {
  const hasText = error instanceof ApiError && i18n.exists(`errors.${error.code}`);
  return hasText ? `errors.${error.code}` : 'errors.unexpected';
}

/** Returns the text that the user sees for `error`, in the app's language. The server's message is never shown. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(getErrorMessageKey(error));
}
