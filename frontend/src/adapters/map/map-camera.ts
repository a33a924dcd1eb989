import type { Bounds } from '@/services/api-schema.gen';

import type { MapCamera, MapPadding, MapPoint, MapViewport } from './map-adapter';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;
/** Limits the zoom when the bounds to fit are a single point or nearly one. */
const MAX_FIT_ZOOM = 16;
/** In points. */
const MARKER_RADIUS = 14;
const WORLD_SIZE_AT_ZOOM_0 = 256;
const EQUATOR_LENGTH_M = 40_075_017;
const MAX_MERCATOR_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The size of a map view and its padding, in points. */
export interface MapFrame {
  width: number;
  height: number;
  padding: MapPadding;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Map libraries report longitudes beyond 180 degrees after a pan across the antimeridian. */
export function normalizePoint({ lat, lng }: MapPoint): MapPoint {
  return { lat, lng: wrapLongitude(lng) };
}

/** Returns the ground distance of one screen point at the centre of `camera`. */
export function computeMetresPerPoint({ center, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom);
}

/** Returns the ground distance within which a point counts as being on a marker at the centre of `camera`. */
export function computeSnapDistanceM(camera: MapCamera): number {
  return MARKER_RADIUS * computeMetresPerPoint(camera);
}

/** Returns the Web Mercator y of `lat`: 0 at the north edge of the world, 1 at the south edge. */
export function projectLatitude(lat: number): number {
  const radians = clampValue(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/**
 * Derives the bounds of the whole view from the camera, which is never rotated or tilted. The regions that the native
 * maps report are not used: across 180 degrees Android's has a negative width and iOS's a centre beyond 180.
 */
export function computeViewport(camera: MapCamera, frame: MapFrame, isGesture: boolean): MapViewport {
  const { width, height, padding } = frame;
  const center = normalizePoint(camera.center);
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** camera.zoom;
  const west = center.lng - (360 * (width + padding.left - padding.right)) / 2 / worldSize;
  const top = projectLatitude(center.lat) - (height + padding.top - padding.bottom) / 2 / worldSize;
  const showsAllLongitudes = width >= worldSize;
  const bounds = {
    west: showsAllLongitudes ? -180 : wrapLongitude(west),
    south: unprojectLatitude(top + height / worldSize),
    east: showsAllLongitudes ? 180 : wrapLongitude(west + (360 * width) / worldSize),
    north: unprojectLatitude(top),
  };
  return { center, zoom: camera.zoom, bounds, isGesture };
}

/** Returns the closest camera that shows `bounds` at least `margin` points inside the frame's padding. */
export function computeFitCamera(bounds: Bounds, frame: MapFrame, margin: number): MapCamera {
  const { width, height, padding } = frame;
  const longitudeSpan = bounds.east - bounds.west + (bounds.west > bounds.east ? 360 : 0);
  const top = projectLatitude(bounds.north);
  const bottom = projectLatitude(bounds.south);
  const availableWidth = Math.max(1, width - padding.left - padding.right - 2 * margin);
  const availableHeight = Math.max(1, height - padding.top - padding.bottom - 2 * margin);
  const worldSize = Math.min(availableWidth / (longitudeSpan / 360), availableHeight / Math.abs(bottom - top));
  return {
    center: { lat: unprojectLatitude((top + bottom) / 2), lng: wrapLongitude(bounds.west + longitudeSpan / 2) },
    zoom: clampValue(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, MAX_FIT_ZOOM),
  };
}
