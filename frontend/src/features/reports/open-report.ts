import type { MapPoint } from '@/adapters/map/map-adapter';
import { requireSignIn } from '@/features/auth/sign-in-gate';
import { navigationRef } from '@/navigation/stack';
import type { Spot } from '@/services/api-schema.gen';

/** Opens the report of a problem with a spot, after sign-in for a guest. */
export function openSpotReport({ id, name, lat, lng }: Pick<Spot, 'id' | 'name' | 'lat' | 'lng'>): void {
  requireSignIn(() => navigationRef.navigate('Report', { lat, lng, spotId: id, spotName: name }));
}

/** Opens the report of a wrong or missing zone at a point, after sign-in for a guest. */
export function openZoneReport({ lat, lng }: MapPoint): void {
  requireSignIn(() => navigationRef.navigate('Report', { lat, lng }));
}
