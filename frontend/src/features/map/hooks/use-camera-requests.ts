import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { MapPadding, MapViewHandle } from '@/adapters/map/map-adapter';

import { useMapStore } from '../store';

/** Returns the ref of the Map tab's view, and applies the store's camera requests to it. */
export function useCameraRequests({ top, bottom }: Pick<MapPadding, 'top' | 'bottom'>) {
  const mapRef = useRef<MapViewHandle>(null);
  const isFocused = useIsFocused();
  const cameraRequest = useMapStore((state) => state.cameraRequest);

  // A new padding moves the crosshair without a viewport event, so the stored centre is put back under it.
  useEffect(() => {
    const { viewport } = useMapStore.getState();
    if (viewport) mapRef.current?.animateToCamera({ center: viewport.center, zoom: viewport.zoom });
  }, [top, bottom]);

  useEffect(() => {
    if (!cameraRequest || !isFocused) return;
    mapRef.current?.animateToCamera(cameraRequest);
    useMapStore.setState({ cameraRequest: null });
  }, [cameraRequest, isFocused]);

  return mapRef;
}
