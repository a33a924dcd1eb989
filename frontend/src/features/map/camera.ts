import { Dimensions } from 'react-native';

import type { MapCamera, MapPoint, MapViewport } from '@/adapters/map/map-adapter';
import { computeFitCamera, computeViewport, type MapFrame, MIN_ZOOM } from '@/adapters/map/map-camera';
import type { Bounds } from '@/services/api-schema.gen';

import { type CameraMode, useMapStore } from './store';

export const WORLD_CAMERA: MapCamera = { center: { lat: 25, lng: 10 }, zoom: 1.6 };
/** A town and its surroundings. Zones are drawn at this zoom. */
export const AREA_ZOOM = 10;
export const POINT_ZOOM = 12;
const ZOOM_OUT_STEP = 2;
const FIT_MARGIN = 16;

function getWindowFrame(): MapFrame {
  const { width, height } = Dimensions.get('window');
  return { width, height, padding: { top: 0, right: 0, bottom: 0, left: 0 } };
}

/** Moves the Map tab. The viewport is estimated at once, because a hidden map neither moves nor reports one. */
export function moveCamera(camera: MapCamera, cameraMode: CameraMode = 'free'): void {
  const viewport = computeViewport(camera, getWindowFrame(), false);
  useMapStore.setState({ viewport, cameraMode, cameraRequest: camera });
}

/** Centres the map on `point`, and zooms in to `minZoom` when the map is further out. */
export function centerCamera({ lat, lng }: MapPoint, minZoom = MIN_ZOOM, cameraMode?: CameraMode): void {
  const zoom = Math.max(minZoom, useMapStore.getState().viewport?.zoom ?? MIN_ZOOM);
  moveCamera({ center: { lat, lng }, zoom }, cameraMode);
}

export function fitCamera(bounds: Bounds, cameraMode?: CameraMode): void {
  moveCamera(computeFitCamera(bounds, getWindowFrame(), FIT_MARGIN), cameraMode);
}

export function zoomOut(): void {
  const { center, zoom } = useMapStore.getState().viewport ?? WORLD_CAMERA;
  moveCamera({ center, zoom: Math.max(MIN_ZOOM, zoom - ZOOM_OUT_STEP) });
}

/** Centres the map on a spot and opens its card. */
export function selectSpot(spot: MapPoint & { id: string }, minZoom?: number): void {
  centerCamera(spot, minZoom);
  useMapStore.setState({ selectedSpotId: spot.id });
}

export function clearSelectedSpot(): void {
  useMapStore.setState({ selectedSpotId: null });
}

export function recordViewport(viewport: MapViewport): void {
  useMapStore.setState(viewport.isGesture ? { viewport, cameraMode: 'free' } : { viewport });
}
