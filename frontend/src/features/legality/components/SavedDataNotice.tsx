import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode } from '@/services/api-error';

import { CHECK_REFETCH_INTERVAL_MS, type PointCheckState } from '../hooks/use-point-check';
import { findMissingData } from '../missing-data';
import type { PointCheck } from '../point-check';
import { retryCheck } from '../services/retry-check';
import { DAY_MS } from '../time-units';

/** Older data is labelled even while its download is still running. A routine refetch stays below this age. */
const MAX_UNLABELLED_AGE_MS = 2 * CHECK_REFETCH_INTERVAL_MS;
const STALE_WARNING_AGE_MS = DAY_MS;

/** Gives the date of the data when the verdict is not computed from a recent download. */
export function SavedDataNotice({ check, error, isFetching }: PointCheckState & { check: PointCheck }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const { fetchedAtMs } = check.verdict;
  if (fetchedAtMs === null) return null;

  const ageMs = check.verdictInput.nowMs - fetchedAtMs;
  // A phone with a weak signal reports a connection, although no request gets through.
  const isReachable = isOnline && !hasErrorCode(error, 'network');
  // UnknownExplanation then gives the cause and offers Retry.
  const isDataMissing = findMissingData(check, error) !== null;
  if (isReachable && ageMs <= MAX_UNLABELLED_AGE_MS && (!error || isDataMissing)) return null;

  const isStale = ageMs > STALE_WARNING_AGE_MS;
  const onlineKey = isFetching ? 'legality.updating' : 'legality.updateFailed';
  const canRetry = isOnline && !isFetching && !isDataMissing;
  return (
    <Banner
      icon={isReachable ? CloudAlertIcon : CloudOffIcon}
      tone={isStale ? 'restricted' : 'unknown'}
      title={t(isReachable ? onlineKey : 'legality.offline', { date: formatDate(fetchedAtMs) })}
      message={isStale ? t('legality.staleData') : t('legality.savedAt', { time: formatTime(fetchedAtMs) })}
      action={canRetry ? { label: t('common.retry'), onPress: retryCheck } : undefined}
    />
  );
}
