import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/features/auth/session-store';
import { useFormatter } from '@/hooks/use-formatter';

import { hasPlus } from '../plan';

/** Returns one line that describes the user's plan. */
export function useSubscriptionStatus(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const user = useCurrentUser();
  const date = user?.plusUntil ? formatDate(user.plusUntil) : null;
  if (hasPlus(user)) return date ? t('billing.status.activeUntil', { date }) : t('billing.status.active');
  return date ? t('billing.status.ended', { date }) : t('billing.status.free');
}
