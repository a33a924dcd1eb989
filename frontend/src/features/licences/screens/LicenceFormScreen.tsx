import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/features/media/components/AttachmentField';
import { RecordFormScreen } from '@/features/offline/components/RecordFormScreen';
import type { RootScreenProps } from '@/navigation/route-params';

import { LicenceFields } from '../components/LicenceFields';
import { useLicenceForm } from '../hooks/use-licence-form';

export function LicenceFormScreen({ route }: RootScreenProps<'LicenceForm'>) {
  const { t } = useTranslation();
  const { form, scan, isNew, submit, confirmAndDelete } = useLicenceForm(route.params.licenceId);
  return (
    <RecordFormScreen
      title={t(isNew ? 'licences.add' : 'licences.edit')}
      isBusy={form.formState.isSubmitting || scan.isProcessing}
      hasErrors={Object.keys(form.formState.errors).length > 0}
      onSave={submit}
      deletion={isNew ? undefined : { label: t('licences.delete'), onPress: confirmAndDelete }}
    >
      <LicenceFields form={form} />
      <AttachmentField
        attachment={scan}
        label={t('licences.scan.label')}
        hint={t('licences.scan.hint')}
        addLabel={t('licences.scan.add')}
        viewLabel={t('licences.scan.view')}
      />
    </RecordFormScreen>
  );
}
