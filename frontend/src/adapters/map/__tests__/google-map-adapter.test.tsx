import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';

import { createGoogleMapAdapter } from '../google-map-adapter';
import type { MapPolygon, MapViewHandle, MapViewProps, PinMarker } from '../map-adapter';

const mockNativeMap = { setCamera: jest.fn(), animateCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const createHost = (testID: string) =>
    function NativeHost({ ref, ...props }: { ref?: React.Ref<unknown> }) {
      useImperativeHandle(ref, () => mockNativeMap);
      return createElement('View', { ...props, testID });
    };
  return {
    __esModule: true,
    default: createHost('native-map'),
    Marker: createHost('native-marker'),
    Polygon: createHost('native-polygon'),
    Polyline: createHost('native-line'),
    Circle: createHost('native-circle'),
    PROVIDER_GOOGLE: 'google',
  };
});

const { MapView } = createGoogleMapAdapter(true);
const POINT = { lat: 46.7, lng: 7.9 };
const COORDINATE = { latitude: 46.7, longitude: 7.9 };
const BASE_PROPS = { testID: 'map', colorScheme: 'dark', initialCamera: { center: POINT, zoom: 10 } } as const;
const PIN: PinMarker = { type: 'pin', id: 'spot', point: POINT, verdict: 'unknown', accessibilityLabel: 'Lake Brienz' };

function createTriangle(apexLat: number): number[][] {
  return [
    [7, 46],
    [9, 46],
    [8, apexLat],
    [7, 46],
  ];
}

function createPolygon(...rings: number[][][]): MapPolygon {
  return { id: 'zone', rings, fillColor: '#F5455C33', strokeColor: '#F5455C' };
}

function getNativeProps(name: string) {
  return screen.getByTestId(`native-${name}`).props;
}

function loadMap() {
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 256, height: 512 } } });
  act(() => getNativeProps('map').onMapReady());
}

function renderLoadedMap(props: Partial<MapViewProps> = {}) {
  render(<MapView {...BASE_PROPS} {...props} />);
  loadMap();
}

beforeEach(() => jest.clearAllMocks());

describe('map', () => {
  it('is unavailable and mounts no native map without an API key', () => {
    const adapter = createGoogleMapAdapter(false);
    render(<adapter.MapView {...BASE_PROPS} />);

    expect(adapter.isAvailable).toBe(false);
    expect(screen.queryByTestId('native-map')).toBeNull();
  });

  it('uses the Google provider without rotation or tilt', () => {
    renderLoadedMap();

    expect(getNativeProps('map')).toMatchObject({ provider: 'google', rotateEnabled: false, pitchEnabled: false });
  });

  it.each(['light', 'dark'] as const)('colours water with the %s theme', (colorScheme) => {
    renderLoadedMap({ colorScheme });

    expect(getNativeProps('map').customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: THEME_COLORS[colorScheme].mapWater }],
    });
  });

  it('keeps place names on the satellite layer', () => {
    renderLoadedMap({ layer: 'satellite' });

    expect(getNativeProps('map').mapType).toBe('hybrid');
  });

  it('sets the padding only after the map has loaded', () => {
    render(<MapView {...BASE_PROPS} padding={{ bottom: 120 }} />);
    expect(getNativeProps('map').mapPadding).toBeUndefined();

    loadMap();
    expect(getNativeProps('map').mapPadding).toEqual({ top: 0, right: 0, bottom: 120, left: 0 });
  });

  it('disables gestures in a static preview', () => {
    renderLoadedMap({ isInteractive: false });

    expect(getNativeProps('map')).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });
});

describe('camera', () => {
  it('reports the initial viewport once', () => {
    const onViewportChange = jest.fn();
    renderLoadedMap({ onViewportChange });

    expect(onViewportChange.mock.calls).toEqual([
      [expect.objectContaining({ center: POINT, zoom: 10, isGesture: false })],
    ]);
  });

  it('normalizes the viewport after a pan across the antimeridian', async () => {
    const onViewportChange = jest.fn();
    renderLoadedMap({ onViewportChange });
    mockNativeMap.getCamera.mockResolvedValue({ center: { latitude: 0, longitude: 190 }, zoom: 3 });

    await getNativeProps('map').onRegionChangeComplete({ longitudeDelta: -315 }, { isGesture: true });

    expect(onViewportChange.mock.lastCall[0]).toMatchObject({
      center: { lng: -170 },
      bounds: { west: 167.5, east: -147.5 },
      isGesture: true,
    });
  });

  it('keeps the zoom when a camera move omits it', () => {
    const ref = createRef<MapViewHandle>();
    renderLoadedMap({ ref });

    act(() => ref.current?.animateToCamera({ center: POINT }));

    expect(mockNativeMap.animateCamera.mock.lastCall).toStrictEqual([{ center: COORDINATE, heading: 0, pitch: 0 }]);
  });

  it('applies a move that was requested before the map had loaded', () => {
    const ref = createRef<MapViewHandle>();
    render(<MapView {...BASE_PROPS} ref={ref} />);

    act(() => ref.current?.fitBounds({ west: 0, south: -1, east: 45, north: 1 }, 0));
    loadMap();

    expect(mockNativeMap.setCamera.mock.lastCall[0]).toMatchObject({ center: { longitude: 22.5 }, zoom: 3 });
  });
});

describe('presses', () => {
  it.each(['onPress', 'onLongPress'] as const)('passes the point to %s', (handlerName) => {
    const handler = jest.fn();
    renderLoadedMap({ [handlerName]: handler });

    getNativeProps('map')[handlerName]({ nativeEvent: { coordinate: COORDINATE } });

    expect(handler).toHaveBeenCalledWith(POINT);
  });

  it('reports a marker press without a map press', () => {
    const [onPress, onMarkerPress] = [jest.fn(), jest.fn()];
    renderLoadedMap({ markers: [PIN], onPress, onMarkerPress });
    const event = {
      nativeEvent: { action: 'marker-press', id: getNativeProps('marker').identifier, coordinate: COORDINATE },
    };

    getNativeProps('map').onMarkerPress(event);
    getNativeProps('map').onPress(event);

    expect(onMarkerPress).toHaveBeenCalledWith(PIN);
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  it('draws a pin as a child image on iOS, and through the image prop on Android', () => {
    renderLoadedMap({ markers: [PIN] });

    const { children, image, coordinate } = getNativeProps('marker');
    expect({ coordinate, hasChild: children !== undefined, hasImage: image !== undefined }).toEqual({
      coordinate: COORDINATE,
      hasChild: Platform.OS === 'ios',
      hasImage: Platform.OS === 'android',
    });
  });

  it('stops tracking a pin once its image has loaded', async () => {
    renderLoadedMap({ markers: [PIN] });

    screen.UNSAFE_queryAllByType(Image).forEach((image) => fireEvent(image, 'load'));

    await waitFor(() => expect(getNativeProps('marker').tracksViewChanges).toBe(false), { timeout: 5_000 });
  });

  it('remounts a pin when its verdict changes', () => {
    renderLoadedMap({ markers: [PIN] });
    const previousMarker = screen.getByTestId('native-marker');

    screen.rerender(<MapView {...BASE_PROPS} markers={[{ ...PIN, verdict: 'prohibited' }]} />);

    expect(screen.getByTestId('native-marker') === previousMarker).toBe(false);
  });

  it("draws the accuracy of the user's position as a circle", () => {
    renderLoadedMap({ userPosition: { point: POINT, accuracyM: 65 } });

    expect(getNativeProps('circle')).toMatchObject({ center: COORDINATE, radius: 65 });
  });
});

describe('shapes', () => {
  it('mounts no polygon before the map has loaded', () => {
    render(<MapView {...BASE_PROPS} polygons={[createPolygon(createTriangle(48))]} />);

    expect(screen.queryByTestId('native-polygon')).toBeNull();
  });

  it('passes the rings after the first as holes', () => {
    renderLoadedMap({ polygons: [createPolygon(createTriangle(48), createTriangle(47))] });

    const { coordinates, holes } = getNativeProps('polygon');
    expect(coordinates).toContainEqual({ latitude: 48, longitude: 8 });
    expect(holes).toEqual([expect.arrayContaining([{ latitude: 47, longitude: 8 }])]);
  });

  it('lets presses pass through a polygon', () => {
    renderLoadedMap({ polygons: [createPolygon(createTriangle(48))] });

    expect(getNativeProps('polygon').tappable).toBe(false);
  });

  it('omits a closed ring of two vertices', () => {
    renderLoadedMap({
      polygons: [
        createPolygon([
          [7, 46],
          [9, 46],
          [7, 46],
        ]),
      ],
    });

    expect(screen.queryByTestId('native-polygon')).toBeNull();
  });

  it.each([
    { change: 'remounts a polygon when a vertex moves', apexLat: 48.00001, isSameInstance: false },
    { change: 'keeps a polygon mounted when its geometry is equal', apexLat: 48, isSameInstance: true },
  ])('$change', ({ apexLat, isSameInstance }) => {
    renderLoadedMap({ polygons: [createPolygon(createTriangle(48))] });
    const previousPolygon = screen.getByTestId('native-polygon');

    screen.rerender(<MapView {...BASE_PROPS} polygons={[createPolygon(createTriangle(apexLat))]} />);

    expect(screen.getByTestId('native-polygon') === previousPolygon).toBe(isSameInstance);
  });

  it('omits a line of one point', () => {
    renderLoadedMap({ lines: [{ id: 'outline', points: [POINT], strokeColor: '#3BDCF7' }] });

    expect(screen.queryByTestId('native-line')).toBeNull();
  });
});
