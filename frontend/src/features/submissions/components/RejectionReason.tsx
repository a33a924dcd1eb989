import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';

export function RejectionReason({ reason }: { reason?: string | null }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <View style={tw`rounded-field bg-prohibited/8 px-3 py-2.5`}>
      <Text variant="label">{t('submissions.rejectReason')}</Text>
      <Text variant="secondary">{reason}</Text>
    </View>
  );
}
