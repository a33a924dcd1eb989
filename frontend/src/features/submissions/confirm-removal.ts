import { removeRecord } from '@/features/offline/records';
import { requestConfirmation } from '@/services/dialog';
import { logError } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

/** Removes the user's spot or report `id` after a confirmation with `text`. Resolves with true when it is removed. */
export async function confirmRemoval(
  collection: 'spots' | 'reports',
  id: string,
  text: { title: string; message: string; confirmLabel: string },
): Promise<boolean> {
  if (!(await requestConfirmation({ ...text, isDestructive: true }))) return false;
  try {
    await removeRecord(collection, id);
    return true;
  } catch (error) {
    logError('remove submission', error);
    showErrorToast(error);
    return false;
  }
}
