import { VerdictBadge } from '@/features/legality/components/VerdictBadge';
import { SpotStatusBadge } from '@/features/submissions/components/SpotStatusBadge';

import type { DisplayedSpot } from '../hooks/use-viewport-spots';
import { SpotRow } from './SpotRow';

/** The row of the Spots tab and the bottom card of the map. */
export function SpotVerdictRow({ spot, distanceM }: { spot: DisplayedSpot; distanceM?: number }) {
  const badges = (
    <>
      <VerdictBadge verdict={spot.verdict} showsAltitude />
      {spot.status !== 'approved' && <SpotStatusBadge status={spot.status} />}
    </>
  );
  return <SpotRow spot={spot} distanceM={distanceM} badge={badges} />;
}
