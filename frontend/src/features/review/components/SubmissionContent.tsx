import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CopyIcon from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { VerdictBadge } from '@/features/legality/components/VerdictBadge';
import { SpotGallery } from '@/features/spots/components/SpotGallery';
import { SpotRow } from '@/features/spots/components/SpotRow';
import { NEARBY_RADIUS_M, useNearbySpots, type NearbySpots } from '@/features/submissions/hooks/use-nearby-spots';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { Spot } from '@/services/api-schema.gen';
import { getErrorMessage } from '@/services/error-message';

import { PointContext } from './PointContext';

function NearbySpotList({ nearby: { neighbours, isLoading, error, refetch } }: { nearby: NearbySpots }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const retryAction = { label: t('common.retry'), onPress: refetch };
  return (
    <View style={tw`gap-2`}>
      <Text role="heading" variant="label" color="textMuted" style={tw`px-1`}>
        {t('review.spot.nearby')}
      </Text>
      {neighbours.map(({ item, distanceM }) => (
        <SpotRow key={item.id} spot={item} distanceM={distanceM} badge={<VerdictBadge verdict={item.verdict} />} />
      ))}
      {isLoading && neighbours.length === 0 && <ListSkeleton rowCount={1} />}
      {error && <Banner icon={CloudAlertIcon} message={getErrorMessage(error)} action={retryAction} />}
      {!isLoading && !error && neighbours.length === 0 && (
        <Card style={tw`p-3.5`}>
          <Text color="textMuted">{t('review.spot.noneNearby', { distance: formatDistance(NEARBY_RADIUS_M) })}</Text>
        </Card>
      )}
    </View>
  );
}

/** A submitted spot with everything that the decision depends on. */
export function SubmissionContent({ spot }: { spot: Spot }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatter();
  const nearby = useNearbySpots(spot, spot.id);
  const duplicateDistance = nearby.duplicate && formatDistance(nearby.duplicate.distanceM);
  return (
    <>
      <Card style={tw`h-56`}>
        <SpotGallery spot={spot} />
      </Card>
      <View style={tw`gap-2`}>
        <View>
          <Text role="heading" variant="title" selectable>
            {spot.name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t('submissions.submittedOn', { date: formatDateTime(spot.submittedAt) })}
          </Text>
        </View>
        {duplicateDistance && (
          <Badge
            tone="restricted"
            icon={CopyIcon}
            label={t('review.spot.duplicate', { distance: duplicateDistance })}
          />
        )}
        <Text selectable color={spot.description ? 'text' : 'textMuted'}>
          {spot.description || t('review.spot.noDescription')}
        </Text>
        <View style={tw`flex-row flex-wrap gap-2`}>
          {spot.styles.map((style) => (
            <Chip key={style} label={t(`spots.styles.${style}`)} />
          ))}
        </View>
      </View>
      <PointContext point={{ lat: spot.lat, lng: spot.lng }} markers={nearby.markers} />
      <NearbySpotList nearby={nearby} />
    </>
  );
}
