import UndoIcon from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { MapCamera, MapMarker, MapPoint } from '@/adapters/map/map-adapter';
import { computeFitCamera, computeSnapDistanceM } from '@/adapters/map/map-camera';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { IconButton } from '@/components/IconButton';
import { convertToPoint, getRingBounds } from '@/features/legality/geodesy';
import { Crosshair } from '@/features/map/components/Crosshair';
import { LocationPicker } from '@/features/submissions/components/LocationPicker';
import { getStartCamera } from '@/features/submissions/start-camera';
import { useTheme } from '@/hooks/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

import { getVertexIndex, useOutlineOverlays } from '../hooks/use-outline-overlays';
import { SHAPE_KINDS, type ZoneShape } from '../hooks/use-zone-shape';
import { roundPosition } from '../zone-geometry';
import { OutlineTools } from './OutlineTools';

const FIT_MARGIN = 40;
/** The part of the window height that the map has below its coordinate field. */
const MAP_HEIGHT_FRACTION = 0.42;

function useInitialCamera({ rings: [ring = []], problem }: ZoneShape, startPoint?: MapPoint): MapCamera {
  const { width, height } = useWindowDimensions();
  const frame = { width, height: height * MAP_HEIGHT_FRACTION, padding: { top: 0, right: 0, bottom: 0, left: 0 } };
  const [camera] = useState(() => {
    // A crossing that the server found can be too small to see in the whole outline.
    if (problem?.position) return getStartCamera(convertToPoint(problem.position));
    return ring.length > 0 ? computeFitCamera(getRingBounds(ring), frame, FIT_MARGIN) : getStartCamera(startPoint);
  });
  return camera;
}

interface OutlineStepProps {
  shape: ZoneShape;
  zoneId: string;
  startPoint?: MapPoint;
  /** Replaces the tools. */
  conflictBanner?: ReactNode;
  onNext: () => void;
}

export function OutlineStep({ shape, zoneId, startPoint, conflictBanner, onNext }: OutlineStepProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const initialCamera = useInitialCamera(shape, startPoint);
  const [camera, setCamera] = useState(initialCamera);
  const overlays = useOutlineOverlays(shape, camera.center);
  const { dispatch, problem } = shape;

  function addPoint({ lat, lng }: MapPoint) {
    const position = roundPosition([lng, lat]);
    playSelectionHaptic();
    if (shape.kind === 'circle') dispatch({ type: 'setCircleCenter', position });
    else dispatch({ type: 'addVertex', position, snapDistanceM: computeSnapDistanceM(camera) });
  }

  function selectVertex(marker: MapMarker) {
    const index = getVertexIndex(marker);
    if (index !== null) dispatch({ type: 'selectVertex', index });
  }

  const moveVertex = () =>
    dispatch({ type: 'moveVertex', position: roundPosition([camera.center.lng, camera.center.lat]) });
  return (
    <>
      <LocationPicker
        {...overlays}
        initialCamera={initialCamera}
        excludedZoneId={zoneId}
        onCameraChange={setCamera}
        onPress={addPoint}
        onMarkerPress={selectVertex}
      >
        <Crosshair />
        <IconButton
          variant="floating"
          icon={UndoIcon}
          label={t('review.outline.undo')}
          disabled={!shape.canUndo}
          onPress={() => dispatch({ type: 'undo' })}
          style={tw`absolute bottom-9 left-3`}
        />
      </LocationPicker>
      <View style={tw`gap-2 px-4 py-3`}>
        {conflictBanner || <OutlineTools shape={shape} onAdd={() => addPoint(camera.center)} onMove={moveVertex} />}
        <View style={tw`flex-row flex-wrap items-center gap-2`}>
          <ChoiceChips
            values={SHAPE_KINDS}
            selected={shape.kind}
            getLabel={(kind) => t(`review.outline.${kind}`)}
            onSelect={shape.setKind}
          />
          <Button label={t('review.outline.next')} disabled={problem !== null} onPress={onNext} style={tw`grow`} />
        </View>
      </View>
    </>
  );
}
