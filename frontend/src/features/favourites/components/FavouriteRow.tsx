import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { VerdictBadge } from '@/features/legality/components/VerdictBadge';
import { measureDistanceM } from '@/features/legality/geodesy';
import { useSpotVerdict } from '@/features/legality/hooks/use-spot-verdicts';
import { useDevicePosition } from '@/features/location/store';
import type { RecordEntry } from '@/features/offline/apply-pending-edits';
import { SyncBadge } from '@/features/offline/components/SyncBadge';
import { getEntryCoverage } from '@/features/offline/entry-coverage';
import { SpotRow } from '@/features/spots/components/SpotRow';
import { useSpotWithSavedZones } from '@/features/spots/hooks/use-later-zones';
import type { Spot } from '@/services/api-schema.gen';

import { removeFavourite } from '../favourites';
import { FavouriteButton } from './FavouriteButton';

interface FavouriteRowProps {
  entry: RecordEntry<'favourites'>;
  /** The time at which the list, and so the zones of its spots, came from the server. */
  fetchedAtMs: number | null;
}

function PublishedSpotRow({ entry, fetchedAtMs, spot }: FavouriteRowProps & { spot: Spot }) {
  const position = useDevicePosition();
  const spotWithCoverage = useMemo(
    () => ({ ...spot, coverage: getEntryCoverage(entry, fetchedAtMs) }),
    [spot, entry, fetchedAtMs],
  );
  const verdict = useSpotVerdict(useSpotWithSavedZones(spotWithCoverage));
  return (
    <SpotRow
      spot={spot}
      distanceM={position ? measureDistanceM(position.point, spot) : undefined}
      badge={
        <>
          <VerdictBadge verdict={verdict} showsAltitude />
          <SyncBadge entry={entry} />
        </>
      }
      accessory={<FavouriteButton spot={spot} variant="plain" />}
    />
  );
}

export function FavouriteRow({ entry, fetchedAtMs }: FavouriteRowProps) {
  const { t } = useTranslation();
  const { spot } = entry.record;
  if (spot) return <PublishedSpotRow entry={entry} fetchedAtMs={fetchedAtMs} spot={spot} />;
  return (
    <Card>
      <ListRow
        icon={EyeOffIcon}
        tone="unknown"
        title={t('favourites.hiddenTitle')}
        subtitle={t('favourites.hiddenMessage')}
        accessory={
          <IconButton
            icon={TrashIcon}
            color="textMuted"
            label={t('favourites.remove')}
            onPress={() => removeFavourite(entry.id, null)}
          />
        }
      />
    </Card>
  );
}
