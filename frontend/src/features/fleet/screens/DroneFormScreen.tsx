import { useTranslation } from 'react-i18next';

import { AttachmentField } from '@/features/media/components/AttachmentField';
import { RecordFormScreen } from '@/features/offline/components/RecordFormScreen';
import type { RootScreenProps } from '@/navigation/route-params';

import { DroneFields } from '../components/DroneFields';
import { useDroneForm } from '../hooks/use-drone-form';

export function DroneFormScreen({ route }: RootScreenProps<'DroneForm'>) {
  const { t } = useTranslation();
  const { form, photo, isNew, submit, confirmAndDelete } = useDroneForm(route.params);
  return (
    <RecordFormScreen
      title={t(isNew ? 'fleet.add' : 'fleet.edit')}
      isBusy={form.formState.isSubmitting || photo.isProcessing}
      hasErrors={Object.keys(form.formState.errors).length > 0}
      onSave={submit}
      deletion={isNew ? undefined : { label: t('fleet.delete'), onPress: confirmAndDelete }}
    >
      <DroneFields form={form} />
      <AttachmentField
        attachment={photo}
        label={t('fleet.photo.label')}
        addLabel={t('fleet.photo.add')}
        viewLabel={t('fleet.photo.view')}
      />
    </RecordFormScreen>
  );
}
