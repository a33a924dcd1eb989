import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useTheme } from '@/hooks/use-theme';

/** The main button of a later step, beside the button that returns to the previous one. */
export function StepButtons({ onBack, ...mainProps }: ComponentProps<typeof Button> & { onBack: () => void }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row gap-2`}>
      <Button variant="secondary" label={t('common.back')} onPress={onBack} />
      <Button {...mainProps} style={tw`flex-1`} />
    </View>
  );
}
