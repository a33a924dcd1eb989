import { create } from 'zustand';

import type { MapUserPosition } from '@/adapters/map/map-adapter';

export type LocationStatus = 'pending' | 'granted' | 'approximate' | 'denied' | 'switchedOff' | 'timedOut';

export interface DevicePosition extends MapUserPosition {
  measuredAtMs: number;
}

interface LocationState {
  status: LocationStatus;
  /** Set only for `granted` and `approximate`. */
  position: DevicePosition | null;
}

export const useLocationStore = create<LocationState>()(() => ({ status: 'pending', position: null }));

export function useDevicePosition(): DevicePosition | null {
  return useLocationStore((state) => state.position);
}
