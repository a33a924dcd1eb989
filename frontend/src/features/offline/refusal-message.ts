import { ApiError } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-message';
import { i18n } from '@/services/i18n';

import type { Collection } from './collections';
import type { Refusal } from './mutation-queue';

export function getRefusalMessage(collection: Collection, refusal: Refusal): string {
  if (refusal === 'superseded') return i18n.t('offline.supersededMessage');
  // The server uses this code for the number of pending spots and open reports too, and not only for storage.
  if (refusal === 'quota_exceeded' && (collection === 'spots' || collection === 'reports')) {
    return i18n.t(`offline.quotaExceeded.${collection}`);
  }
  return getErrorMessage(new ApiError(refusal));
}
