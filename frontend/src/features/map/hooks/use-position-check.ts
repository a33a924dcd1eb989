import { useState } from 'react';

import { requestFreshPosition } from '@/features/location/device-position';

import { openCheck } from '../check-actions';
import { convertPositionToCheckedPoint } from '../check-target';
import { useMapStore } from '../store';

/** Checks a fresh position. Without one no check opens, and the location banner gives the cause. */
export function usePositionCheck() {
  const [isLocating, setIsLocating] = useState(false);

  async function checkPosition() {
    setIsLocating(true);
    const position = await requestFreshPosition();
    setIsLocating(false);
    if (position) openCheck(convertPositionToCheckedPoint(position));
    else useMapStore.setState({ dismissedLocationStatus: null, selectedSpotId: null });
  }

  return { isLocating, checkPosition };
}
