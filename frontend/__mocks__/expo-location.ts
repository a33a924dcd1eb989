// Jest applies this file to every import of expo-location. test/device-location.ts sets the results.
export const Accuracy = { High: 4 };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied' };

export const hasServicesEnabledAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const requestForegroundPermissionsAsync = jest.fn();
export const getCurrentPositionAsync = jest.fn();
export const watchPositionAsync = jest.fn();
export const getLastKnownPositionAsync = jest.fn(async () => null);
