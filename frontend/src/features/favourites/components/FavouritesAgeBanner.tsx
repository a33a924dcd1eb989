import ClockIcon from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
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
  const message = t('favourites.dataAge', { date: formatDateTime(fetchedAtMs) });
  if (isOnline) return ageMs < HOUR_MS ? null : <Banner icon={ClockIcon} message={message} />;
  // The list's offline banner is directly above.
  return (
    <Text variant="secondary" color="textMuted">
      {message}
    </Text>
  );
}
