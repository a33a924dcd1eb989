import type { LatLng } from 'react-native-maps';

import type { MapPoint } from './map-adapter';
import { normalizePoint } from './map-camera';

export function convertToLatLng({ lat, lng }: MapPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToPoint({ latitude, longitude }: LatLng): MapPoint {
  return normalizePoint({ lat: latitude, lng: longitude });
}
