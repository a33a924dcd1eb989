import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import SendIcon from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { useIsOnline } from '@/hooks/use-is-online';
import type { RootScreenProps } from '@/navigation/route-params';

import { ReportTargetRow } from '../components/ReportTargetRow';
import { MAX_REPORT_LENGTH, useReportForm } from '../hooks/use-report-form';

export function ReportScreen({ route: { params } }: RootScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { form, submitReport } = useReportForm(params);
  const isOnline = useIsOnline();
  const subject = params.spotId ? 'spot' : 'zone';
  return (
    <StackScreen
      title={t(`reports.${subject}.title`)}
      dismissal="close"
      footer={
        <Button
          icon={SendIcon}
          label={t('reports.send')}
          isLoading={form.formState.isSubmitting}
          onPress={submitReport}
        />
      }
    >
      <ScreenScrollView>
        {!isOnline && <Banner icon={CloudOffIcon} message={t('reports.offline')} />}
        <Card>
          <ReportTargetRow report={params} />
        </Card>
        <FormTextField
          form={form}
          name="text"
          label={t('reports.text')}
          placeholder={t(`reports.${subject}.placeholder`)}
          hint={t('reports.hint')}
          characterLimit={MAX_REPORT_LENGTH}
          multiline
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
