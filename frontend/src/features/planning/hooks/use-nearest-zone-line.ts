import { useEffect } from 'react';

import type { MapLine, MapPoint } from '@/adapters/map/map-adapter';
import type { PointCheck } from '@/features/legality/point-check';
import { useTheme } from '@/hooks/use-theme';

import { findNearestZone } from '../room-to-fly';

const LINE_WIDTH = 2.5;

/** Reports the line from `point` to the nearest zone, and no line when there is none or the caller unmounts. */
export function useNearestZoneLine(
  { lat, lng }: MapPoint,
  check: PointCheck | null,
  onLinesChange?: (lines: MapLine[]) => void,
): void {
  const strokeColor = useTheme().colors.text;
  const { lat: endLat, lng: endLng } = (check && findNearestZone(check)?.boundaryPoint) ?? {};
  useEffect(() => {
    if (!onLinesChange || endLat === undefined || endLng === undefined) return;
    const points = [
      { lat, lng },
      { lat: endLat, lng: endLng },
    ];
    onLinesChange([{ id: 'nearest-zone', points, strokeColor, strokeWidth: LINE_WIDTH, isDashed: true }]);
    return () => onLinesChange([]);
  }, [lat, lng, endLat, endLng, strokeColor, onLinesChange]);
}
