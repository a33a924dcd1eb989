import { VerdictBadge } from '@/features/legality/components/VerdictBadge';

import type { DisplayedSpot } from '../hooks/use-viewport-spots';
import { SpotRow } from './SpotRow';

/** The row of the Spots tab and the bottom card of the map. */
export function SpotVerdictRow({ spot, distanceM }: { spot: DisplayedSpot; distanceM?: number }) {
  return <SpotRow spot={spot} distanceM={distanceM} badge={<VerdictBadge verdict={spot.verdict} showsAltitude />} />;
}
