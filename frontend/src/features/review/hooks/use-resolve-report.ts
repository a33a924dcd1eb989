import { useTranslation } from 'react-i18next';

import { resolveReport } from '../services/review.api';
import { useReviewMutation } from './use-review-mutation';

export function useResolveReport(onResolved: () => void) {
  const { t } = useTranslation();
  return useReviewMutation({
    send: resolveReport,
    eventTypes: ['review', 'submissions'],
    getSuccessMessage: () => t('review.reports.resolved'),
    onSuccess: onResolved,
  });
}
