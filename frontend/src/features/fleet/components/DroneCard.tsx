import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import DroneIcon from 'lucide-react-native/icons/drone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { ICON_SIZES } from '@/constants/theme';
import { MediaImage } from '@/features/media/components/MediaImage';
import type { RecordEntry } from '@/features/offline/apply-pending-edits';
import { SyncBadge } from '@/features/offline/components/SyncBadge';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { getModelLabel } from '../drone-labels';
import type { FleetDrone } from '../hooks/use-drones';

const THUMBNAIL_ICON_SIZE = 34;

function DroneThumbnail({ photoId }: { photoId: string | null }) {
  const { tw, colors } = useTheme();
  const icon = (
    <View style={tw`flex-1 items-center justify-center`}>
      <DroneIcon size={THUMBNAIL_ICON_SIZE} color={colors.accent} strokeWidth={1.6} />
    </View>
  );
  return (
    <View style={tw`h-17 w-17 overflow-hidden rounded-card bg-surfaceRaised`}>
      {photoId ? <MediaImage mediaId={photoId} purpose="drone_photo" fallback={icon} style={tw`flex-1`} /> : icon}
    </View>
  );
}

function DroneStats({ drone }: { drone: FleetDrone }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { model, modelId, weightG, hasCamera } = drone;
  const isDryWeight = model?.weightBasis === 'dry' && model.weightG === weightG;
  const isClassUnknown = modelId !== null && model === null;
  return (
    <StatRow
      stats={[
        { label: t(isDryWeight ? 'fleet.dryWeight' : 'fleet.weight'), value: formatWeight(weightG) },
        { label: t('fleet.class'), value: model?.class ?? (isClassUnknown ? '–' : t('fleet.noClass')) },
        { label: t('fleet.camera'), value: t(hasCamera ? 'fleet.yes' : 'fleet.no') },
      ]}
    />
  );
}

interface DroneCardProps {
  entry: RecordEntry<'drones'> & { record: FleetDrone };
  onPress: () => void;
}

export function DroneCard({ entry, onPress }: DroneCardProps) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const drone = entry.record;
  return (
    <Card testID="drone-card" onPress={onPress}>
      <View style={tw`gap-3.5 p-4`}>
        <View style={tw`flex-row items-center gap-3`}>
          <DroneThumbnail photoId={drone.photoId} />
          <View style={tw`flex-1 gap-0.5`}>
            <Text variant="heading">{drone.nickname}</Text>
            <Text variant="secondary" color="textMuted">
              {getModelLabel(drone.modelId, drone.model)}
            </Text>
            <SyncBadge entry={entry} />
          </View>
          <ChevronRightIcon size={ICON_SIZES.medium} color={colors.textMuted} />
        </View>
        <View style={tw`h-px bg-border`} />
        <DroneStats drone={drone} />
      </View>
      {drone.registrationNo !== null && (
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 bg-surfaceRaised px-4 py-2.5`}>
          <Text variant="secondary" color="textMuted">
            {t('fleet.registration')}
          </Text>
          <Text variant="bodyStrong" style={tw`max-w-full`}>
            {drone.registrationNo}
          </Text>
        </View>
      )}
    </Card>
  );
}
