import * as Location from 'expo-location';

import type { MapPoint } from '@/adapters/map/map-adapter';

export const locationMock = jest.mocked(Location);

export function buildFix({ lat, lng }: MapPoint, accuracyM = 6): Location.LocationObject {
  return {
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
    timestamp: Date.now(),
  } as Location.LocationObject;
}

/** Grants the permission and puts the device at `point`, or denies the permission for null. */
export function mockDeviceLocation(point: MapPoint | null, { accuracyM = 6, isReduced = false } = {}): void {
  const permission = {
    status: point ? Location.PermissionStatus.GRANTED : Location.PermissionStatus.DENIED,
    ios: { scope: 'whenInUse', accuracy: isReduced ? 'reduced' : 'full' },
  } as Location.LocationPermissionResponse;
  locationMock.hasServicesEnabledAsync.mockReset().mockResolvedValue(true);
  locationMock.getForegroundPermissionsAsync.mockReset().mockResolvedValue(permission);
  locationMock.requestForegroundPermissionsAsync.mockReset().mockResolvedValue(permission);
  locationMock.watchPositionAsync.mockReset().mockResolvedValue({ remove: jest.fn() });
  locationMock.getCurrentPositionAsync.mockReset();
  if (point) locationMock.getCurrentPositionAsync.mockResolvedValue(buildFix(point, accuracyM));
}
