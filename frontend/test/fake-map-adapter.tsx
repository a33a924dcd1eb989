import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/adapters/map/map-adapter';

export const fakeMapHandle = { animateToCamera: jest.fn(), fitBounds: jest.fn() };

/** Renders its props on a view with the test id `map`, for assertions and for fireEvent. */
function FakeMapView({ ref, ...props }: MapViewProps) {
  useImperativeHandle(ref, () => fakeMapHandle);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The real map reports readiness once.
  useEffect(() => props.onReady?.(), []);
  return <View testID="map" {...props} />;
}

export const fakeMapAdapter: MapAdapter = { isAvailable: true, MapView: FakeMapView };
