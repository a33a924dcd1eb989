import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';

import { FORM_STEPS, type FormStep } from '../spot-draft';

export function StepHeading({ step }: { step: FormStep }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const stepIndex = FORM_STEPS.indexOf(step);
  return (
    <View style={tw`gap-1.5`}>
      <View style={tw`flex-row items-center gap-1.5`}>
        {FORM_STEPS.map((name, index) => (
          <View key={name} style={tw`h-1 flex-1 rounded-full ${index <= stepIndex ? 'bg-accent' : 'bg-border'}`} />
        ))}
        <Text variant="secondary" color="textMuted" style={tw`ml-1.5`}>
          {t('submissions.step', { number: stepIndex + 1, total: FORM_STEPS.length })}
        </Text>
      </View>
      <Text role="heading" variant="title">
        {t(`submissions.${step}.title`)}
      </Text>
    </View>
  );
}
