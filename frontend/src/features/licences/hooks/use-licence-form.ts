import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useHasPlus } from '@/features/billing/plan';
import { useFormAttachment } from '@/features/media/hooks/use-form-attachment';
import { useInitialRecord, useRecordFormActions } from '@/features/offline/hooks/use-record-form';

import {
  buildLicenceFormValues,
  licenceFormSchema,
  type LicenceFormOutput,
  type LicenceFormValues,
} from '../licence-form';
import { getScanFile } from '../licence-scan';
import { useNotificationPermission } from './use-notification-permission';

export type LicenceForm = UseFormReturn<LicenceFormValues, unknown, LicenceFormOutput>;

export function useLicenceForm(licenceId?: string) {
  const licence = useInitialRecord('licences', licenceId);
  const form: LicenceForm = useForm({
    resolver: zodResolver(licenceFormSchema),
    defaultValues: buildLicenceFormValues(licence),
  });
  const initialFile = licence ? getScanFile(licence) : null;
  const scan = useFormAttachment({ form, purpose: 'licence_scan', recordId: licence?.id, initialFile });
  const { save, confirmAndDelete } = useRecordFormActions(
    'licences',
    licence?.id,
    form.formState.isDirty || scan.isChanged,
  );
  const hasPlus = useHasPlus();
  const { permission, requestPermission } = useNotificationPermission();

  const submit = form.handleSubmit(async (values) => {
    await save({ ...values, fileId: scan.file?.id ?? null, fileContentType: scan.file?.contentType ?? null });
    if (hasPlus && values.expiresOn !== null && permission === 'undetermined') requestPermission();
  });
  return { form, scan, isNew: !licence, submit, confirmAndDelete };
}
