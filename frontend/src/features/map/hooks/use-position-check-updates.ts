import { useEffect } from 'react';

import { useDevicePosition } from '@/features/location/store';

import { updatePositionCheck } from '../check-target';
import { useMapStore } from '../store';

/** Keeps an open check of "Your position" true while the device moves. */
export function usePositionCheckUpdates(): void {
  const position = useDevicePosition();
  useEffect(() => {
    useMapStore.setState(({ checkedPoint }) => ({ checkedPoint: updatePositionCheck(checkedPoint, position) }));
  }, [position]);
}
