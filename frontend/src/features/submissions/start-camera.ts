import type { MapCamera, MapPoint } from '@/adapters/map/map-adapter';
import { useLocationStore } from '@/features/location/store';
import { WORLD_CAMERA } from '@/features/map/camera';
import { useMapStore } from '@/features/map/store';

export const PICKER_ZOOM = 15;
/** The centre of a view that is wider than this is not a location that the user chose. */
const MIN_LOCAL_ZOOM = 9;

/** Returns where a location picker opens: at `point`, at the centre of the Map tab, or at the device. */
export function getStartCamera(point?: MapPoint | null): MapCamera {
  const { viewport } = useMapStore.getState();
  const localCenter = viewport && viewport.zoom >= MIN_LOCAL_ZOOM ? viewport.center : null;
  const center = point ?? localCenter ?? useLocationStore.getState().position?.point;
  return center ? { center, zoom: PICKER_ZOOM } : (viewport ?? WORLD_CAMERA);
}
