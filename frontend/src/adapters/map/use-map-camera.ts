import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapPoint, MapViewProps } from './map-adapter';
import { computeFitCamera, computeViewport, type MapFrame } from './map-camera';

const DEFAULT_FIT_MARGIN = 32;

export interface CameraTarget {
  center: MapPoint;
  zoom?: number;
}

interface CameraRequest {
  getTarget: (frame: MapFrame) => CameraTarget;
}

/**
 * The camera behaviour that every map implementation shares: it implements `props.ref`, and calls `onReady` and the
 * first `onViewportChange`. A request is applied after the next render, so it uses a padding set in the same event.
 */
export function useMapCamera(
  props: MapViewProps,
  isMapLoaded: boolean,
  moveCamera: (target: CameraTarget, frame: MapFrame, isAnimated: boolean) => void,
) {
  const { ref, initialCamera, padding, onReady, onViewportChange } = props;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [request, setRequest] = useState<CameraRequest | null>(null);
  const hasStarted = useRef(false);
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  const frame: MapFrame = { ...size, padding: { top, right, bottom, left } };
  const isReady = isMapLoaded && size.width > 0;

  useImperativeHandle(
    ref,
    () => ({
      animateToCamera: (target) => setRequest({ getTarget: () => target }),
      fitBounds: (bounds, margin = DEFAULT_FIT_MARGIN) =>
        setRequest({ getTarget: (currentFrame) => computeFitCamera(bounds, currentFrame, margin) }),
    }),
    [],
  );

  const applyRequest = useEffectEvent((latestRequest: CameraRequest | null) => {
    const target = latestRequest?.getTarget(frame) ?? initialCamera;
    if (hasStarted.current) {
      moveCamera(target, frame, true);
      return;
    }
    hasStarted.current = true;
    // The initial camera is set again because the padding, which shifts the centre, applies only to a loaded map.
    const camera = { center: target.center, zoom: target.zoom ?? initialCamera.zoom };
    moveCamera(camera, frame, false);
    onReady?.();
    onViewportChange?.(computeViewport(camera, frame, false));
  });

  useEffect(() => {
    if (isReady) applyRequest(request);
  }, [isReady, request]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is hidden behind another one can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { frame, isReady, handleLayout };
}
