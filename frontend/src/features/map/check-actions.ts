import type { MapPoint } from '@/adapters/map/map-adapter';
import type { CheckedPoint } from '@/features/legality/checked-point';

import { centerCamera, clearSelectedSpot, POINT_ZOOM } from './camera';
import { useMapStore } from './store';

export function openCheck(point: CheckedPoint): void {
  if (point.origin !== 'spot') clearSelectedSpot();
  centerCamera(point, POINT_ZOOM, point.origin === 'position' ? 'device' : 'free');
  useMapStore.setState({ checkedPoint: point, areLayersOpen: false });
}

export function checkChosenPoint({ lat, lng }: MapPoint): void {
  openCheck({ lat, lng, origin: 'chosenPoint' });
}

export function closeCheck(): void {
  useMapStore.setState({ checkedPoint: null });
}
