import { getCurrentUser } from '@/features/auth/session-store';
import { requireSignIn } from '@/features/auth/sign-in-gate';
import { requireCapacity } from '@/features/billing/plan-gate';
import { getEntries, prefetchRecords, removeRecord, saveRecord } from '@/features/offline/records';
import type { Spot } from '@/services/api-schema.gen';
import { playSelectionHaptic } from '@/services/haptics';
import { i18n } from '@/services/i18n';
import { logError } from '@/services/logger';
import { showErrorToast, showToast } from '@/services/toast';

async function saveFavourite(spot: Spot): Promise<void> {
  try {
    await saveRecord('favourites', spot.id, { spot });
    playSelectionHaptic();
  } catch (error) {
    logError('save favourite', error);
    showErrorToast(error, () => addFavourite(spot));
  }
}

/** Asks a guest to sign in and opens the Paywall at the free limit, and then saves `spot`. */
export function addFavourite(spot: Spot): void {
  const wasGuest = getCurrentUser() === null;
  requireSignIn(async () => {
    // The account can already hold this spot, which must not open the Paywall.
    if (wasGuest) await prefetchRecords('favourites');
    if (getEntries('favourites').some((entry) => entry.id === spot.id)) return;
    requireCapacity('favourites', () => saveFavourite(spot));
  });
}

/** `spot` is null for a spot that is no longer published, whose removal cannot be undone. */
export async function removeFavourite(spotId: string, spot: Spot | null): Promise<void> {
  try {
    await removeRecord('favourites', spotId);
    playSelectionHaptic();
    const action = spot ? { label: i18n.t('favourites.undo'), onPress: () => addFavourite(spot) } : undefined;
    showToast({ message: i18n.t('favourites.removed'), action });
  } catch (error) {
    logError('remove favourite', error);
    showErrorToast(error, () => removeFavourite(spotId, spot));
  }
}
