import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import type { Bounds } from '@/services/api-schema.gen';

export interface MapPoint {
  lat: number;
  lng: number;
}

export interface MapCamera {
  center: MapPoint;
  /** Web Mercator zoom level: the world is 256 * 2^zoom points wide. May be fractional. */
  zoom: number;
}

/** Insets in points. The camera centre is the centre of the area inside them, and the map's attribution stays there. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport extends MapCamera {
  /** Longitudes are within [-180, 180]; west > east crosses 180 degrees. Covers at least the area inside the padding. */
  bounds: Bounds;
  /** False for the initial viewport and for moves requested through `MapViewHandle`. */
  isGesture: boolean;
}

export type MapLayer = 'standard' | 'satellite';
export type PinVerdict = 'allowed' | 'restricted' | 'prohibited' | 'unknown';

interface MarkerBase {
  /** Unique among the markers of one map. */
  id: string;
  point: MapPoint;
  accessibilityLabel: string;
}

export interface PinMarker extends MarkerBase {
  type: 'pin';
  verdict: PinVerdict;
  isSelected?: boolean;
  /** The user's own spot that is not published yet. Drawn with a dashed outline. */
  isUnpublished?: boolean;
}

export interface ClusterMarker extends MarkerBase {
  type: 'cluster';
  count: number;
}

/** The point that a legality check or a picked location refers to. */
export interface CheckedPointMarker extends MarkerBase {
  type: 'checkedPoint';
}

export interface VertexMarker extends MarkerBase {
  type: 'vertex';
  isSelected?: boolean;
}

export type MapMarker = PinMarker | ClusterMarker | CheckedPointMarker | VertexMarker;

/** Colours are CSS strings. A translucent fill carries its alpha, as in `#FFB02033`. */
interface ShapeBase {
  id: string;
  strokeColor: string;
  /** In points. Defaults to 1.5. */
  strokeWidth?: number;
}

export interface MapPolygon extends ShapeBase {
  /** GeoJSON `Polygon.coordinates`: the outer ring, then the holes, as [lng, lat]. Needs 3 vertices to be drawn. */
  rings: number[][][];
  fillColor: string;
}

export interface MapLine extends ShapeBase {
  points: MapPoint[];
  isDashed?: boolean;
}

export interface MapCircle extends ShapeBase {
  center: MapPoint;
  radiusM: number;
  fillColor: string;
}

export interface MapUserPosition {
  point: MapPoint;
  accuracyM: number | null;
}

/** A move requested before `onReady` is applied once the map is ready. */
export interface MapViewHandle {
  /** Keeps the current zoom when `camera.zoom` is omitted. */
  animateToCamera(camera: { center: MapPoint; zoom?: number }): void;
  /** `margin` is the distance in points between `bounds` and the map's padding. Defaults to 32. */
  fitBounds(bounds: Bounds, margin?: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  colorScheme: ColorScheme;
  /** Defaults to `standard`. */
  layer?: MapLayer;
  padding?: Partial<MapPadding>;
  /** Defaults to true. A static preview passes false and receives no touches. */
  isInteractive?: boolean;
  markers?: readonly MapMarker[];
  /** Later polygons are drawn above earlier ones. Shapes never consume a press. */
  polygons?: readonly MapPolygon[];
  lines?: readonly MapLine[];
  circles?: readonly MapCircle[];
  userPosition?: MapUserPosition | null;
  /** The map fills its parent (`flex: 1`) unless this overrides it. */
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  testID?: string;
  onReady?: () => void;
  /** Not called for a press on a marker. */
  onPress?: (point: MapPoint) => void;
  onLongPress?: (point: MapPoint) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  /** Called once when the map is ready, and then whenever a camera move ends. */
  onViewportChange?: (viewport: MapViewport) => void;
}

export interface MapAdapter {
  /** False when the build has no map API key. Screens then explain that instead of rendering `MapView`. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}
