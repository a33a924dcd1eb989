import LayersIcon from 'lucide-react-native/icons/layers';
import LoaderIcon from 'lucide-react-native/icons/loader';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinPlusIcon from 'lucide-react-native/icons/map-pin-plus';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { FLOATING_SHADOW, MOTION_DURATIONS_MS } from '@/constants/theme';
import type { CheckedPoint } from '@/features/legality/checked-point';
import { measureDistanceM } from '@/features/legality/geodesy';
import { useDevicePosition } from '@/features/location/store';
import { SpotVerdictRow } from '@/features/spots/components/SpotVerdictRow';
import type { DisplayedSpot } from '@/features/spots/hooks/use-viewport-spots';
import { openAddSpot } from '@/features/submissions/open-spot-form';
import { useTheme } from '@/hooks/use-theme';

import { openCheck } from '../check-actions';
import { usePositionCheck } from '../hooks/use-position-check';
import { useMapStore } from '../store';

interface MapControlsProps {
  /** Null while the app still waits for the first position. */
  checkTarget: CheckedPoint | null;
  selectedSpot: DisplayedSpot | undefined;
  /** Reports the height that the main button and the card cover at the bottom of the map. */
  onHeightChange: (height: number) => void;
}

export function MapControls({ checkTarget, selectedSpot, onHeightChange }: MapControlsProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const position = useDevicePosition();
  const { isLocating, checkPosition } = usePositionCheck();
  // The stored position may be stale, so it is read again instead of being checked as it is.
  const fixedTarget = checkTarget?.origin === 'position' ? null : checkTarget;

  return (
    <View pointerEvents="box-none" style={tw`absolute inset-x-4 bottom-0`}>
      <View pointerEvents="box-none" style={tw`gap-3 self-end pb-2`}>
        <IconButton
          icon={LayersIcon}
          variant="floating"
          label={t('map.layers.title')}
          onPress={() => useMapStore.setState({ areLayersOpen: true })}
        />
        <IconButton
          icon={MapPinPlusIcon}
          variant="floating"
          label={t('spots.add')}
          onPress={() => openAddSpot(checkTarget ?? undefined)}
        />
      </View>
      <View
        pointerEvents="box-none"
        style={tw`gap-3 pb-3`}
        // The controls report a height of 0 while search results hide them.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(Math.round(layout.height))}
      >
        <View pointerEvents="box-none" style={tw`flex-row items-center justify-between gap-3`}>
          <Button
            label={t('map.checkHere')}
            icon={ShieldCheckIcon}
            isLoading={isLocating && !fixedTarget}
            style={[tw`shrink`, FLOATING_SHADOW]}
            onPress={() => (fixedTarget ? openCheck(fixedTarget) : checkPosition())}
          />
          <IconButton
            icon={isLocating ? LoaderIcon : LocateFixedIcon}
            variant="floating"
            color={position ? 'accent' : 'textMuted'}
            label={t('map.checkMyPosition')}
            aria-busy={isLocating}
            onPress={checkPosition}
          />
        </View>
        {selectedSpot && (
          <Animated.View
            entering={FadeInDown.duration(MOTION_DURATIONS_MS.medium)}
            style={[tw`rounded-card`, FLOATING_SHADOW]}
          >
            <SpotVerdictRow
              spot={selectedSpot}
              distanceM={position ? measureDistanceM(position.point, selectedSpot) : undefined}
            />
          </Animated.View>
        )}
      </View>
    </View>
  );
}
