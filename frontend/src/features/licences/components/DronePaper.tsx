import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { getModelLabel } from '@/features/fleet/drone-labels';
import type { FleetDrone } from '@/features/fleet/hooks/use-drones';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { Identifier } from './Identifier';

function DroneIdentifier({ label, value }: { label: string; value: string | null }) {
  const { tw } = useTheme();
  if (value === null) return null;
  return (
    <View style={tw`mt-2`}>
      <Text color="textMuted">{label}</Text>
      <Identifier>{value}</Identifier>
    </View>
  );
}

export function DronePaper({ drone }: { drone: FleetDrone }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const details = [getModelLabel(drone.modelId, drone.model), formatWeight(drone.weightG), drone.model?.class];
  return (
    <Card style={tw`gap-0.5 px-4 py-3`}>
      <Text variant="title">{drone.nickname}</Text>
      <Text variant="bodyLarge">{details.filter(Boolean).join(' · ')}</Text>
      <DroneIdentifier label={t('fleet.registration')} value={drone.registrationNo} />
      <DroneIdentifier label={t('fleet.serial')} value={drone.serial} />
    </Card>
  );
}
