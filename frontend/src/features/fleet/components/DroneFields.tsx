import { useNavigation } from '@react-navigation/native';
import BatteryIcon from 'lucide-react-native/icons/battery-warning';
import DroneIcon from 'lucide-react-native/icons/drone';
import VideoIcon from 'lucide-react-native/icons/video';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { PickerField } from '@/components/PickerField';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { getModelLabel } from '../drone-labels';
import type { DroneForm } from '../hooks/use-drone-form';
import { useDroneModels } from '../hooks/use-drone-models';

function CameraSwitch({ form }: { form: DroneForm }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'hasCamera' });
  return (
    <Card>
      <ListRow
        icon={VideoIcon}
        title={t('fleet.form.hasCamera')}
        subtitle={t('fleet.form.hasCameraHint')}
        accessory={
          <Switch
            aria-label={t('fleet.form.hasCamera')}
            value={field.value}
            onValueChange={field.onChange}
            trackColor={{ true: colors.accent, false: colors.unknown }}
            thumbColor="white"
          />
        }
      />
    </Card>
  );
}

export function DroneFields({ form }: { form: DroneForm }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeight } = useFormatter();
  const modelId = useWatch({ control: form.control, name: 'modelId' });
  const model = useDroneModels().data?.find(({ id }) => id === modelId) ?? null;
  const identifierProps = {
    form,
    autoCapitalize: 'none',
    autoCorrect: false,
    placeholder: t('common.optional'),
  } as const;
  return (
    <>
      <PickerField
        label={t('fleet.form.model')}
        icon={DroneIcon}
        text={getModelLabel(modelId, model)}
        placeholder={t('fleet.models.title')}
        onPress={() => navigation.navigate('DroneModels', { isFormOpen: true })}
      />
      <FormTextField
        form={form}
        name="nickname"
        nextName="weightG"
        label={t('fleet.form.nickname')}
        placeholder={t('fleet.form.nicknamePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        form={form}
        name="weightG"
        nextName="serial"
        label={t('fleet.form.weight')}
        hint={t('fleet.form.weightHint')}
        inputMode="numeric"
        accessory={
          <Text color="textMuted" style={tw`pr-3.5`}>
            g
          </Text>
        }
      />
      {model?.weightBasis === 'dry' && (
        <Banner
          icon={BatteryIcon}
          tone="restricted"
          message={t('fleet.form.dryWeightNote', { weight: formatWeight(model.weightG) })}
        />
      )}
      <CameraSwitch form={form} />
      <FormTextField {...identifierProps} name="serial" nextName="registrationNo" label={t('fleet.serial')} />
      <FormTextField
        {...identifierProps}
        name="registrationNo"
        label={t('fleet.form.registrationNo')}
        returnKeyType="done"
      />
    </>
  );
}
