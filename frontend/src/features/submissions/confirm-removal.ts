import { removeRecord } from '@/features/offline/records';
import { requestConfirmation } from '@/services/dialog';
import { logError } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

/** Removes the user's spot or report `id` after a confirmation with the given text. */
export async function confirmRemoval(
  collection: 'spots' | 'reports',
  id: string,
  text: { title: string; message: string; confirmLabel: string },
): Promise<void> {
  if (!(await requestConfirmation({ ...text, isDestructive: true }))) return;
  try {
    await removeRecord(collection, id);
  } catch (error) {
    logError('remove submission', error);
    showErrorToast(error);
  }
}
