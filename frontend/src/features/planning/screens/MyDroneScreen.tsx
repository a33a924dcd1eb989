import { zodResolver } from '@hookform/resolvers/zod';
import CheckIcon from 'lucide-react-native/icons/check';
import DroneIcon from 'lucide-react-native/icons/drone';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useDrones } from '@/features/fleet/hooks/use-drones';
import { weightSchema } from '@/features/fleet/weight-schema';
import { useFormatter } from '@/hooks/use-formatter';
import type { RootScreenProps } from '@/navigation/route-params';

import { useChosenDrone } from '../hooks/use-chosen-drone';
import { setDroneChoice, type DroneChoice } from '../store';

const weightFormSchema = z.object({ weightG: weightSchema });

const CAMERA_OPTIONS = ['withCamera', 'withoutCamera'] as const;

const getCameraOption = (hasCamera: boolean) => (hasCamera ? 'withCamera' : 'withoutCamera');

function FleetChoices({ onChoose }: { onChoose: (choice: DroneChoice) => void }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { drones } = useDrones();
  const chosenId = useChosenDrone()?.id;
  if (drones.length === 0) return null;
  return (
    <ListSection title={t('planning.drone.fleet')}>
      {drones.map(({ id, nickname, weightG, hasCamera }) => (
        <ListRow
          key={id}
          role="radio"
          aria-checked={id === chosenId}
          icon={DroneIcon}
          title={nickname}
          subtitle={`${formatWeight(weightG)} · ${t(`planning.drone.${getCameraOption(hasCamera)}`)}`}
          trailingIcon={id === chosenId ? CheckIcon : null}
          onPress={() => onChoose({ type: 'fleet', droneId: id })}
        />
      ))}
    </ListSection>
  );
}

export function MyDroneScreen({ navigation }: RootScreenProps<'MyDrone'>) {
  const { t } = useTranslation();
  const chosenDrone = useChosenDrone();
  const typedDrone = chosenDrone?.id === null ? chosenDrone : null;
  const [hasCamera, setHasCamera] = useState(typedDrone?.hasCamera ?? true);
  const form = useForm({
    resolver: zodResolver(weightFormSchema),
    defaultValues: { weightG: typedDrone ? String(typedDrone.weightG) : '' },
  });

  function chooseDrone(choice: DroneChoice) {
    setDroneChoice(choice);
    navigation.goBack();
  }
  const submitWeight = form.handleSubmit(({ weightG }) => chooseDrone({ type: 'weight', weightG, hasCamera }));

  return (
    <StackScreen
      title={t('planning.drone.title')}
      dismissal="close"
      footer={<Button label={t('planning.drone.useWeight')} onPress={() => submitWeight()} />}
    >
      <ScreenScrollView>
        <Text color="textMuted">{t('planning.drone.intro')}</Text>
        <FleetChoices onChoose={chooseDrone} />
        <FormTextField
          form={form}
          name="weightG"
          label={t('planning.drone.weight')}
          hint={t('planning.drone.weightHint')}
          keyboardType="number-pad"
          returnKeyType="done"
          onSubmitEditing={() => submitWeight()}
        />
        <ChoiceChips
          values={CAMERA_OPTIONS}
          selected={getCameraOption(hasCamera)}
          getLabel={(option) => t(`planning.drone.${option}`)}
          onSelect={(option) => setHasCamera(option === 'withCamera')}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
