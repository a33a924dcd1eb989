import { useEffect } from 'react';

import { findLastKnownPoint } from '@/features/location/device-position';
import { fetchIpLocation } from '@/features/location/services/location.api';
import { useDevicePosition, useLocationStore } from '@/features/location/store';
import { logError, runInBackground } from '@/services/logger';

import { AREA_ZOOM, centerCamera, fitCamera, moveCamera, WORLD_CAMERA } from '../camera';
import { isAtCameraCenter } from '../check-target';
import { useMapStore } from '../store';

const isCameraUnset = () => useMapStore.getState().cameraMode === 'initial';

async function showLastKnownPoint(): Promise<void> {
  const point = await findLastKnownPoint();
  if (point && isCameraUnset()) centerCamera(point, AREA_ZOOM, 'device');
}

/** The mode is `device`, so the map still moves to a position that arrives before the user has moved it. */
async function showIpCountry(): Promise<void> {
  try {
    const { bounds } = await fetchIpLocation();
    if (isCameraUnset()) fitCamera(bounds, 'device');
  } catch (error) {
    logError('locate IP address', error);
    if (isCameraUnset()) moveCamera(WORLD_CAMERA, 'device');
  }
}

/** Until the user moves the map, keeps it on the device, or else on the IP address's country, or else on the world. */
export function useAutomaticCamera(): void {
  const position = useDevicePosition();
  const hasFailed = useLocationStore((state) => state.status !== 'pending' && state.position === null);

  useEffect(() => runInBackground('show last known position', showLastKnownPoint()), []);

  useEffect(() => {
    if (hasFailed && isCameraUnset()) void showIpCountry();
  }, [hasFailed]);

  useEffect(() => {
    const { cameraMode, viewport } = useMapStore.getState();
    if (!position || cameraMode === 'free') return;
    const isCentered = viewport && viewport.zoom >= AREA_ZOOM && isAtCameraCenter(position.point, viewport);
    if (!isCentered) centerCamera(position.point, AREA_ZOOM, 'device');
  }, [position]);
}
