import ClockIcon from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useCurrentTimeMs } from '@/features/legality/hooks/use-current-time';
import { HOUR_MS } from '@/features/legality/time-units';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';

/** Dates the verdicts of a saved list, offline and also when requests have been failing. */
export function FavouritesAgeBanner({ fetchedAtMs }: { fetchedAtMs: number }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const isOnline = useIsOnline();
  const ageMs = useCurrentTimeMs() - fetchedAtMs;
  if (isOnline && ageMs < HOUR_MS) return null;
  return <Banner icon={ClockIcon} message={t('favourites.dataAge', { date: formatDateTime(fetchedAtMs) })} />;
}
