import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SPOT_STYLES } from '@/features/spots/spot-styles';
import { useTheme } from '@/hooks/use-theme';
import type { SpotStyle } from '@/services/api-schema.gen';

import { useNearbySpots } from '../hooks/use-nearby-spots';
import type { SpotForm } from '../hooks/use-spot-form';
import { MAX_DESCRIPTION_LENGTH } from '../spot-values';
import { DuplicateWarning } from './DuplicateWarning';
import { RejectionReason } from './RejectionReason';
import { StepHeading } from './StepHeading';

function StyleField({ form }: { form: SpotForm }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'styles' });

  function toggleStyle(toggled: SpotStyle) {
    const styles = SPOT_STYLES.filter((style) => field.value.includes(style) !== (style === toggled));
    form.setValue('styles', styles, { shouldValidate: true });
  }

  return (
    <Field label={t('submissions.details.styles')} error={fieldState.error?.message}>
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {SPOT_STYLES.map((style) => (
          <Chip
            key={style}
            label={t(`spots.styles.${style}`)}
            isSelected={field.value.includes(style)}
            onPress={() => toggleStyle(style)}
          />
        ))}
      </View>
    </Field>
  );
}

interface DetailsStepProps {
  form: SpotForm;
  spotId: string;
  point: MapPoint;
  rejectReason?: string | null;
}

export function DetailsStep({ form, spotId, point, rejectReason }: DetailsStepProps) {
  const { t } = useTranslation();
  const { duplicate } = useNearbySpots(point, spotId);
  return (
    <ScreenScrollView>
      <StepHeading step="details" />
      <RejectionReason reason={rejectReason} />
      <DuplicateWarning duplicate={duplicate} />
      <FormTextField
        form={form}
        name="name"
        returnKeyType="done"
        label={t('submissions.details.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      {/* The required fields come first, so that their errors are in view on a small phone. */}
      <StyleField form={form} />
      <FormTextField
        form={form}
        name="description"
        label={t('submissions.details.description')}
        placeholder={t('submissions.details.descriptionPlaceholder')}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </ScreenScrollView>
  );
}
