import * as Location from 'expo-location';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { logError } from '@/services/logger';

import { type DevicePosition, type LocationStatus, useLocationStore } from './store';

const FIX_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60_000;
/** Android blurs an approximate position to about 2 km, and iOS to 1 km or more. */
const MAX_PRECISE_ACCURACY_M = 500;
/** A missing radius must not read as an exact position. */
const DEFAULT_ACCURACY_M = 100;
const WATCH_DISTANCE_INTERVAL_M = 5;

let runningRefresh: Promise<DevicePosition | null> | null = null;

function isRecent(timestampMs: number): boolean {
  return Math.abs(Date.now() - timestampMs) <= MAX_POSITION_AGE_MS;
}

function storeFailure(status: LocationStatus): null {
  useLocationStore.setState({ status, position: null });
  return null;
}

function storeFix({ coords, timestamp }: Location.LocationObject, permission: Location.LocationPermissionResponse) {
  const point = { lat: coords.latitude, lng: coords.longitude };
  const isReduced = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  // A reduced permission blurs the point, so a small radius would overstate the accuracy.
  const accuracyM = Math.max(coords.accuracy ?? DEFAULT_ACCURACY_M, isReduced ? MAX_PRECISE_ACCURACY_M : 0);
  const isApproximate = accuracyM >= MAX_PRECISE_ACCURACY_M;
  const position = { point, accuracyM, measuredAtMs: timestamp };
  useLocationStore.setState({ status: isApproximate ? 'approximate' : 'granted', position });
  return position;
}

/** Resolves with null after FIX_TIMEOUT_MS. `getCurrentPositionAsync` has no timeout option and can hang. */
function getFixWithTimeout(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function readPosition(shouldPrompt: boolean): Promise<DevicePosition | null> {
  // With the services off, iOS also reports the permission as denied, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return storeFailure('switchedOff');
  const permission = await (shouldPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (permission.status !== Location.PermissionStatus.GRANTED) return storeFailure('denied');
  const fix = await getFixWithTimeout();
  return fix ? storeFix(fix, permission) : storeFailure('timedOut');
}

/** Updates the location store. Concurrent calls share one request. Resolves with null on every failure. */
export function refreshPosition({ shouldPrompt }: { shouldPrompt: boolean }): Promise<DevicePosition | null> {
  runningRefresh ??= readPosition(shouldPrompt)
    .catch((error: unknown) => {
      logError('read device position', error);
      return storeFailure('timedOut');
    })
    .finally(() => {
      runningRefresh = null;
    });
  return runningRefresh;
}

/** Resolves with a position that is at most 60 s old, or with null. The store's `status` then has the cause. */
export async function requestFreshPosition(): Promise<DevicePosition | null> {
  const { position } = useLocationStore.getState();
  return position && isRecent(position.measuredAtMs) ? position : refreshPosition({ shouldPrompt: true });
}

/** The device may have travelled while the app was in the background. */
export function discardStalePosition(): void {
  const { position } = useLocationStore.getState();
  if (position && !isRecent(position.measuredAtMs)) useLocationStore.setState({ status: 'pending', position: null });
}

/** Resolves at once with the system's last fix, of any age. It may position the camera, and never a check. */
export async function findLastKnownPoint(): Promise<MapPoint | null> {
  const { status } = await Location.getForegroundPermissionsAsync();
  const fix = status === Location.PermissionStatus.GRANTED ? await Location.getLastKnownPositionAsync() : null;
  return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
}

/** Keeps the location store current until the subscription is removed. Requires a granted permission. */
export async function watchPosition(): Promise<Location.LocationSubscription> {
  const permission = await Location.getForegroundPermissionsAsync();
  const options = { accuracy: Location.Accuracy.High, distanceInterval: WATCH_DISTANCE_INTERVAL_M };
  // iOS can deliver its cached fix first.
  return Location.watchPositionAsync(options, (fix) => isRecent(fix.timestamp) && storeFix(fix, permission));
}
