import { ApiError } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-message';
import { i18n } from '@/services/i18n';

import type { Refusal } from './mutation-queue';

export function getRefusalMessage(refusal: Refusal): string {
  return refusal === 'superseded' ? i18n.t('offline.supersededMessage') : getErrorMessage(new ApiError(refusal));
}
