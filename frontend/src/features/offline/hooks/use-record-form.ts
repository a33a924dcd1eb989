import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { requestConfirmation } from '@/services/dialog';
import { logError } from '@/services/logger';
import { showErrorToast, showToast } from '@/services/toast';

import type { RecordInputs, RecordTypes } from '../collections';
import { getEntries, removeRecord, saveRecord } from '../records';

const TEXT_NAMESPACES = { drones: 'fleet', licences: 'licences' } as const;

type FormCollection = keyof typeof TEXT_NAMESPACES;

/** Returns the record as it was when the form opened, so that a sync never replaces the user's input. */
export function useInitialRecord<Name extends FormCollection>(collection: Name, id?: string) {
  const [record] = useState<RecordTypes[Name] | undefined>(
    () => getEntries(collection).find((entry) => entry.id === id)?.record,
  );
  return record;
}

/** Saves or deletes the record of a form and then closes the screen. Without `existingId`, saving creates a record. */
export function useRecordFormActions<Name extends FormCollection>(
  collection: Name,
  existingId: string | undefined,
  hasUnsavedInput: boolean,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useDependencies();
  const allowRemoval = useDiscardGuard(hasUnsavedInput);
  const [id] = useState(() => existingId ?? createId());
  const namespace: (typeof TEXT_NAMESPACES)[FormCollection] = TEXT_NAMESPACES[collection];

  async function writeAndClose(write: () => Promise<void>, message: string): Promise<void> {
    try {
      await write();
    } catch (error) {
      logError('write record', error);
      // The form's own button retries, with the current values.
      return showErrorToast(error);
    }
    allowRemoval();
    // The form can close during the write.
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${namespace}.deleteTitle`),
      message: t(`${namespace}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await writeAndClose(() => removeRecord(collection, id), t(`${namespace}.deleted`));
  }

  function save(input: RecordInputs[Name]): Promise<void> {
    return writeAndClose(() => saveRecord(collection, id, input), t(`${namespace}.saved`));
  }

  return { save, confirmAndDelete };
}
