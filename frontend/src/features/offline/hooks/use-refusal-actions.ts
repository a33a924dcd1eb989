import { useTranslation } from 'react-i18next';

import { requirePlus } from '@/features/billing/plan-gate';
import { requestConfirmation } from '@/services/dialog';
import { logError } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

import type { RecordEntry } from '../apply-pending-edits';
import { findMutation } from '../mutation-queue';
import { getAccountRecords, useRecordStore } from '../store';

export interface RefusalAction {
  label: string;
  onPress: () => void;
}

/** Returns the ways to resolve the refused edit of `entry`, the recommended one first. */
export function useRefusalActions({ collection, id, refusal }: RecordEntry, onEdit?: () => void): RefusalAction[] {
  const { t } = useTranslation();
  const isRemoval = useRecordStore(({ queue }) => findMutation(queue, collection, id)?.input === null);

  async function resolveEdit(method: 'retry' | 'discard' | 'saveAsNew') {
    try {
      await getAccountRecords().editor[method](collection, id);
    } catch (error) {
      logError('resolve refused edit', error);
      showErrorToast(error);
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('offline.discardTitle'),
      message: t('offline.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await resolveEdit('discard');
  }

  const retry = { label: t('common.retry'), onPress: () => resolveEdit('retry') };
  const discard = { label: t('common.discard'), onPress: confirmDiscard };
  if (isRemoval) return [{ label: t('offline.keepRecord'), onPress: () => resolveEdit('discard') }, retry];

  switch (refusal) {
    case 'superseded':
      return [
        { label: t('offline.keepNewer'), onPress: () => resolveEdit('discard') },
        { label: t('offline.useMine'), onPress: retry.onPress },
      ];
    case 'deleted':
      return [{ label: t('offline.saveAsNew'), onPress: () => resolveEdit('saveAsNew') }, discard];
    case 'plan_limit_reached':
      return [{ label: t('billing.getPlus'), onPress: () => requirePlus(retry.onPress) }, retry, discard];
    default:
      return [...(onEdit ? [{ label: t('common.edit'), onPress: onEdit }] : []), retry, discard];
  }
}
