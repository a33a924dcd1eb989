import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { saveRecord } from '@/features/offline/records';
import { useDependencies } from '@/hooks/use-dependencies';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useIsOnline } from '@/hooks/use-is-online';
import type { RootParamList } from '@/navigation/route-params';
import { logError } from '@/services/logger';
import { createTextSchema } from '@/services/text-schema';
import { showErrorToast, showToast } from '@/services/toast';

export const MAX_REPORT_LENGTH = 500;

const reportSchema = z.object({ text: createTextSchema({ min: 1, max: MAX_REPORT_LENGTH }) });

export function useReportForm({ lat, lng, spotId, spotName }: RootParamList['Report']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [reportId] = useState(useDependencies().createId);
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { text: '' } });
  const allowRemoval = useDiscardGuard(form.formState.isDirty);

  async function queueReport({ text }: z.output<typeof reportSchema>) {
    try {
      await saveRecord('reports', reportId, { text, lat, lng, spotId: spotId ?? null, spotName: spotName ?? null });
    } catch (error) {
      logError('queue report', error);
      showErrorToast(error);
      return;
    }
    showToast({ message: t(isOnline ? 'reports.sent' : 'reports.queued') });
    allowRemoval();
    navigation.goBack();
  }

  return { form, submitReport: () => form.handleSubmit(queueReport)() };
}
