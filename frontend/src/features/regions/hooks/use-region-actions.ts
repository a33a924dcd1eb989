import { useTranslation } from 'react-i18next';

import { requirePlus } from '@/features/billing/plan-gate';
import { useDependencies } from '@/hooks/use-dependencies';
import { requestConfirmation } from '@/services/dialog';
import { runInBackground } from '@/services/logger';

import { cancelDownload, deleteRegion, downloadRegion, pauseDownload } from '../region-actions';

export function useRegionActions(regionId: string, regionName: string) {
  const dependencies = useDependencies();
  const { t } = useTranslation();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('regions.deleteTitle', { name: regionName }),
      message: t('regions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRegion(dependencies.files, regionId);
  }

  return {
    download: () => requirePlus(() => downloadRegion(dependencies, regionId)),
    pause: () => pauseDownload(regionId),
    cancel: () => runInBackground('cancel region download', cancelDownload(dependencies.files, regionId)),
    remove: () => runInBackground('delete region', confirmDeletion()),
  };
}
