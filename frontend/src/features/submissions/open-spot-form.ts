import type { MapPoint } from '@/adapters/map/map-adapter';
import { requireSignIn } from '@/features/auth/sign-in-gate';
import { getEntries } from '@/features/offline/records';
import { navigationRef } from '@/navigation/stack';
import { requestConfirmation } from '@/services/dialog';
import { i18n } from '@/services/i18n';

/** Opens the form for a new spot, after sign-in for a guest. The pin starts at `point`, or at the map centre. */
export function openAddSpot(point?: MapPoint): void {
  requireSignIn(() => navigationRef.navigate('SpotForm', { point: point && { lat: point.lat, lng: point.lng } }));
}

/** Opens the form for the user's spot `spotId`. An edit unpublishes an approved spot, so that case asks first. */
export async function openEditSpot(spotId: string, { resumesDraft = false } = {}): Promise<void> {
  const isApproved = getEntries('spots').some(({ id, record }) => id === spotId && record.status === 'approved');
  const shouldOpen =
    !isApproved ||
    (await requestConfirmation({
      title: i18n.t('submissions.editApproved.title'),
      message: i18n.t('submissions.editApproved.message'),
      confirmLabel: i18n.t('submissions.editApproved.confirm'),
    }));
  if (shouldOpen) navigationRef.navigate('SpotForm', { spotId, resumesDraft });
}
