import type { MapCamera, MapPoint, MapUserPosition } from '@/adapters/map/map-adapter';
import { computeMetresPerPoint } from '@/adapters/map/map-camera';
import type { CheckedPoint } from '@/features/legality/checked-point';
import { measureDistanceM } from '@/features/legality/geodesy';

/** About the radius of a marker, in points. */
const SNAP_RADIUS = 14;
const MIN_MOVE_M = 10;

export function isAtCameraCenter(point: MapPoint, camera: MapCamera): boolean {
  return measureDistanceM(camera.center, point) <= SNAP_RADIUS * computeMetresPerPoint(camera);
}

export function convertPositionToCheckedPoint({ point, accuracyM }: MapUserPosition): CheckedPoint {
  return { ...point, origin: 'position', accuracyM };
}

export function convertSpotToCheckedPoint({ lat, lng, name }: MapPoint & { name: string }): CheckedPoint {
  return { lat, lng, origin: 'spot', name };
}

/** Returns what "here" means: the selected spot or the device when the map is centred on it, else the map centre. */
export function findCheckTarget(
  camera: MapCamera,
  position: MapUserPosition | null,
  selectedSpot: (MapPoint & { name: string }) | undefined,
): CheckedPoint {
  if (selectedSpot && isAtCameraCenter(selectedSpot, camera)) return convertSpotToCheckedPoint(selectedSpot);
  if (position && isAtCameraCenter(position.point, camera)) return convertPositionToCheckedPoint(position);
  return { ...camera.center, origin: 'mapCentre' };
}

/**
 * Returns the point that an open check must show for the latest `position`. A check of the device position follows it
 * beyond the GPS noise, and closes (null) when it is lost. Any other check is returned unchanged.
 */
export function updatePositionCheck(checked: CheckedPoint | null, position: MapUserPosition | null) {
  if (checked?.origin !== 'position') return checked;
  if (!position) return null;
  const toleranceM = Math.max(MIN_MOVE_M, Math.min(checked.accuracyM ?? 0, position.accuracyM ?? 0));
  const hasMoved = measureDistanceM(checked, position.point) > toleranceM;
  const hasAccuracyChanged = Math.abs((position.accuracyM ?? 0) - (checked.accuracyM ?? 0)) > toleranceM;
  return hasMoved || hasAccuracyChanged ? convertPositionToCheckedPoint(position) : checked;
}
