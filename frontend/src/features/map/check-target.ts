import type { MapCamera, MapPoint, MapUserPosition } from '@/adapters/map/map-adapter';
import { computeSnapDistanceM } from '@/adapters/map/map-camera';
import type { CheckedPoint } from '@/features/legality/checked-point';
import { measureDistanceM } from '@/features/legality/geodesy';
import type { SpotWithCoverage } from '@/features/legality/spot-verdict';

const MIN_MOVE_M = 10;

type CheckableSpot = MapPoint & Pick<SpotWithCoverage, 'zones' | 'coverage'> & { name: string };

export function isAtCameraCenter(point: MapPoint, camera: MapCamera): boolean {
  return measureDistanceM(camera.center, point) <= computeSnapDistanceM(camera);
}

export function convertPositionToCheckedPoint({ point, accuracyM }: MapUserPosition): CheckedPoint {
  return { ...point, origin: 'position', accuracyM };
}

export function convertSpotToCheckedPoint({ lat, lng, name, zones, coverage }: CheckableSpot): CheckedPoint {
  return { lat, lng, origin: 'spot', name, spotZones: { zones, coverage } };
}

/** Returns what "here" means: the selected spot or the device when the map is centred on it, else the map centre. */
export function findCheckTarget(
  camera: MapCamera,
  position: MapUserPosition | null,
  selectedSpot: CheckableSpot | undefined,
): CheckedPoint {
  if (selectedSpot && isAtCameraCenter(selectedSpot, camera)) return convertSpotToCheckedPoint(selectedSpot);
  if (position && isAtCameraCenter(position.point, camera)) return convertPositionToCheckedPoint(position);
  return { ...camera.center, origin: 'mapCentre' };
}

/**
 * Returns the point that an open check must show for the latest `position`. A check of the device position follows it
 * beyond the GPS noise, and closes (null) when it is lost. Within the noise the point stays, and its accuracy radius
 * grows to contain that of `position`. Any other check is returned unchanged.
 */
export function updatePositionCheck(checked: CheckedPoint | null, position: MapUserPosition | null) {
  if (checked?.origin !== 'position') return checked;
  if (!position) return null;
  const checkedRadiusM = checked.accuracyM ?? 0;
  const positionRadiusM = position.accuracyM ?? 0;
  const offsetM = measureDistanceM(checked, position.point);
  const toleranceM = Math.max(MIN_MOVE_M, Math.min(checkedRadiusM, positionRadiusM));
  const isNoise = offsetM <= toleranceM && Math.abs(positionRadiusM - checkedRadiusM) <= toleranceM;
  if (!isNoise) return convertPositionToCheckedPoint(position);
  const enclosingRadiusM = offsetM + positionRadiusM;
  return enclosingRadiusM > checkedRadiusM ? { ...checked, accuracyM: enclosingRadiusM } : checked;
}
