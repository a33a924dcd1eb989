import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker, MapPoint, MapViewport } from '@/adapters/map/map-adapter';
import { MAX_ZOOM } from '@/adapters/map/map-camera';
import type { DisplayedSpot } from '@/features/spots/hooks/use-viewport-spots';
import { playSelectionHaptic } from '@/services/haptics';

import { moveCamera, selectSpot } from '../camera';
import { closeCheck } from '../check-actions';
import { createClusterIndex, listMarkerGroups } from '../clustering';
import { createSpotPin } from '../spot-pin';

interface SpotMarkerOptions {
  viewport: MapViewport | null;
  spots: DisplayedSpot[];
  selectedSpot: DisplayedSpot | undefined;
  checkedPoint: MapPoint | null;
}

/** Returns the markers of the Map tab and the handler for a press on one. */
export function useSpotMarkers({ viewport, spots, selectedSpot, checkedPoint }: SpotMarkerOptions) {
  const { t } = useTranslation();
  const index = useMemo(() => createClusterIndex(spots), [spots]);

  const markers = useMemo(() => {
    const groups = viewport ? listMarkerGroups(index, viewport) : [];
    const list = groups.flatMap((group): MapMarker[] => {
      if (group.type === 'item') return group.item.id === selectedSpot?.id ? [] : [createSpotPin(group.item, t)];
      const { clusterId, point, count } = group;
      return [
        { type: 'cluster', id: String(clusterId), point, count, accessibilityLabel: t('map.cluster', { count }) },
      ];
    });
    if (selectedSpot) list.push({ ...createSpotPin(selectedSpot, t), isSelected: true });
    if (checkedPoint) {
      list.push({
        type: 'checkedPoint',
        id: 'checked',
        point: checkedPoint,
        accessibilityLabel: t('map.checkedPoint'),
      });
    }
    return list;
  }, [index, viewport, selectedSpot, checkedPoint, t]);

  function handleMarkerPress({ type, id, point }: MapMarker) {
    if (type === 'pin') {
      playSelectionHaptic();
      closeCheck();
      selectSpot({ id, ...point });
    } else if (type === 'cluster' && viewport) {
      const zoom = Math.max(index.getClusterExpansionZoom(Number(id)), viewport.zoom + 1);
      moveCamera({ center: point, zoom: Math.min(zoom, MAX_ZOOM) });
    }
  }

  return { markers, handleMarkerPress };
}
