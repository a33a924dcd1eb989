import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { Button } from '@/components/Button';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { usePointCheck } from '@/features/legality/hooks/use-point-check';
import { formatCoordinates } from '@/features/search/coordinates';
import { useTheme } from '@/hooks/use-theme';

import { useNearbySpots } from '../hooks/use-nearby-spots';
import { getStartCamera } from '../start-camera';
import { FixedMapPin } from './FixedMapPin';
import { DuplicateWarning } from './DuplicateWarning';
import { LocationPicker } from './LocationPicker';
import { PointVerdictCard } from './PointVerdictCard';
import { StepHeading } from './StepHeading';

/** Below this zoom, one point of the screen is more than about 40 m. */
const MIN_PIN_ZOOM = 12;

interface LocationStepProps {
  spotId: string;
  initialPoint?: MapPoint | null;
  onConfirm: (point: MapPoint) => void;
}

export function LocationStep({ spotId, initialPoint, onConfirm }: LocationStepProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [initialCamera] = useState(() => getStartCamera(initialPoint));
  const [{ center, zoom }, setCamera] = useState(initialCamera);
  const { check } = usePointCheck(center);
  const { markers, duplicate } = useNearbySpots(center, spotId);
  const isPrecise = zoom >= MIN_PIN_ZOOM;
  return (
    <>
      <View style={tw`px-4 pb-3 pt-2`}>
        <StepHeading step="location" />
      </View>
      {/* The minimum height keeps the pin clear of the coordinate field. The notices below scroll instead. */}
      <View style={tw`min-h-58 flex-1`}>
        <LocationPicker initialCamera={initialCamera} onCameraChange={setCamera} markers={markers}>
          <FixedMapPin />
        </LocationPicker>
      </View>
      <ScreenScrollView style={tw`grow-0`} contentContainerStyle={tw`gap-2.5 pb-0 pt-3`}>
        {isPrecise && duplicate ? (
          <DuplicateWarning duplicate={duplicate} />
        ) : (
          <Text variant="secondary" color="textMuted" style={tw`text-center`}>
            {isPrecise
              ? t('submissions.location.hint', { coordinates: formatCoordinates(center) })
              : t('submissions.location.zoomIn')}
          </Text>
        )}
        <PointVerdictCard check={check} />
      </ScreenScrollView>
      <Button
        label={t('submissions.location.next')}
        disabled={!isPrecise}
        onPress={() => onConfirm(center)}
        style={tw`mx-4 my-3`}
      />
    </>
  );
}
