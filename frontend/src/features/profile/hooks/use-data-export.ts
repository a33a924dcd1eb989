import { useMutation } from '@tanstack/react-query';

import { fetchAccountExport } from '@/features/auth/services/account.api';
import { getAccountDirectory, getCurrentUser } from '@/features/auth/session-store';
import { sendPendingEdits } from '@/features/offline/queue-scheduler';
import { useDependencies } from '@/hooks/use-dependencies';
import { logError } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

const JSON_INDENT = 2;

/** Downloads the user's records as one JSON file and opens the share sheet. */
export function useDataExport() {
  const { files } = useDependencies();

  async function exportData(): Promise<void> {
    await sendPendingEdits();
    const accountExport = await fetchAccountExport();
    if (accountExport.user.id !== getCurrentUser()?.id) return;
    const path = `${getAccountDirectory(accountExport.user.id)}/hoverspot-data.json`;
    await files.writeText(path, JSON.stringify(accountExport, null, JSON_INDENT));
    await files.share(path, 'application/json');
  }

  const { mutate, isPending } = useMutation({
    mutationFn: exportData,
    onError(error) {
      logError('export data', error);
      showErrorToast(error, startExport);
    },
  });

  function startExport(): void {
    mutate();
  }

  return { startExport, isExporting: isPending };
}
