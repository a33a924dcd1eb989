import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import SignpostIcon from 'lucide-react-native/icons/signpost';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { Banner } from '@/components/Banner';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode } from '@/services/api-error';

import { listNeighbourCountryCodes } from '../country';
import { useCountryName } from '../hooks/use-country-name';
import { CHECK_REFETCH_INTERVAL_MS, type PointCheckState } from '../hooks/use-point-check';
import { NEARBY_RADIUS_M, type PointCheck } from '../point-check';
import { retryCheck } from '../services/retry-check';
import { DAY_MS } from '../time-units';

/** Older data is labelled even while its download is still running. A routine refetch stays below this age. */
const MAX_UNLABELLED_AGE_MS = 2 * CHECK_REFETCH_INTERVAL_MS;
const STALE_WARNING_AGE_MS = DAY_MS;

interface CheckNoticesProps extends PointCheckState {
  point: MapPoint;
  check: PointCheck;
}

function SavedDataNotice({ check, error, isFetching }: CheckNoticesProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const isOnline = useIsOnline();
  const { fetchedAtMs } = check.verdict;
  if (fetchedAtMs === null) return null;

  const ageMs = check.verdictInput.nowMs - fetchedAtMs;
  if (isOnline && !error && ageMs <= MAX_UNLABELLED_AGE_MS) return null;

  const isStale = ageMs > STALE_WARNING_AGE_MS;
  // A phone with a weak signal reports a connection, although no request gets through.
  const isReachable = isOnline && !hasErrorCode(error, 'network');
  const onlineKey = isFetching ? 'legality.updating' : 'legality.updateFailed';
  return (
    <Banner
      icon={isReachable ? CloudAlertIcon : CloudOffIcon}
      tone={isStale ? 'restricted' : 'unknown'}
      title={t(isReachable ? onlineKey : 'legality.offline', { date: formatDate(fetchedAtMs) })}
      message={isStale ? t('legality.staleData') : t('legality.savedAt', { time: formatTime(fetchedAtMs) })}
      action={isOnline && !isFetching ? { label: t('common.retry'), onPress: retryCheck } : undefined}
    />
  );
}

function BorderNotices({ point }: { point: MapPoint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const getCountryName = useCountryName();
  const countryCodes = useMemo(() => listNeighbourCountryCodes(point, NEARBY_RADIUS_M), [point]);
  return countryCodes.map((countryCode) => {
    const country = getCountryName(countryCode);
    return (
      <Banner
        key={countryCode}
        icon={SignpostIcon}
        tone="accent"
        message={t('legality.nearBorder', { country, distance: formatDistance(NEARBY_RADIUS_M) })}
        action={{
          label: t('rules.rulesIn', { country }),
          onPress: () => navigation.navigate('CountryRule', { countryCode }),
        }}
      />
    );
  });
}

/** What limits the trust in the verdict: saved data, and a border close to the point. */
export function CheckNotices(props: CheckNoticesProps) {
  return (
    <>
      <SavedDataNotice {...props} />
      <BorderNotices point={props.point} />
    </>
  );
}
