import type { TFunction } from 'i18next';

import type { PinMarker } from '@/adapters/map/map-adapter';
import type { DisplayedSpot } from '@/features/spots/hooks/use-viewport-spots';

export function createSpotPin(
  spot: Pick<DisplayedSpot, 'id' | 'name' | 'lat' | 'lng' | 'status' | 'verdict'>,
  t: TFunction,
): PinMarker {
  const isUnpublished = spot.status !== 'approved';
  const labels = [spot.name, t(`legality.status.${spot.verdict.status}`), isUnpublished && t('map.unpublished')];
  return {
    type: 'pin',
    id: spot.id,
    point: { lat: spot.lat, lng: spot.lng },
    verdict: spot.verdict.status,
    isUnpublished,
    accessibilityLabel: labels.filter(Boolean).join(', '),
  };
}
