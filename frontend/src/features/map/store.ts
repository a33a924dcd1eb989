import { create } from 'zustand';

import type { MapCamera, MapLayer, MapViewport } from '@/adapters/map/map-adapter';
import type { CheckedPoint } from '@/features/legality/checked-point';
import type { LocationStatus } from '@/features/location/store';

/** `initial` lasts until the first camera target is known, `device` follows the position, and `free` stays put. */
export type CameraMode = 'initial' | 'device' | 'free';

interface MapState {
  /** What the Map tab shows or is moving to. The Spots tab lists the same area. */
  viewport: MapViewport | null;
  cameraMode: CameraMode;
  /** A move that the Map tab applies as soon as it is visible. */
  cameraRequest: MapCamera | null;
  selectedSpotId: string | null;
  checkedPoint: CheckedPoint | null;
  /** The location banner stays hidden while the status is this one. */
  dismissedLocationStatus: LocationStatus | null;
  layer: MapLayer;
  areLayersOpen: boolean;
}

export const useMapStore = create<MapState>()(() => ({
  viewport: null,
  cameraMode: 'initial',
  cameraRequest: null,
  selectedSpotId: null,
  checkedPoint: null,
  dismissedLocationStatus: null,
  layer: 'standard',
  areLayersOpen: false,
}));

/** Returns null until the first camera target is known, so that start-up does not load the whole world. */
export function selectSettledViewport({ viewport, cameraMode }: MapState): MapViewport | null {
  return cameraMode === 'initial' ? null : viewport;
}
