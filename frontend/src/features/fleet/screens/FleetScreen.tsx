import { useNavigation } from '@react-navigation/native';
import DroneIcon from 'lucide-react-native/icons/drone';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/TabScreen';
import { PlanUsageRow } from '@/features/billing/components/PlanUsageRow';
import { requireCapacity } from '@/features/billing/plan-gate';
import { RecordList } from '@/features/offline/components/RecordList';

import { DroneCard } from '../components/DroneCard';
import { DroneListSkeleton } from '../components/FleetSkeletons';
import { useDrones } from '../hooks/use-drones';

export function FleetScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useDrones();
  const hasAddButtonInHeader = records.entries.length > 0 || records.error !== null;

  const addDrone = () => requireCapacity('drones', () => navigation.navigate('DroneModels', { isFormOpen: false }));
  const editDrone = ({ id }: { id: string }) => navigation.navigate('DroneForm', { droneId: id });

  return (
    <TabScreen
      title={t('fleet.title')}
      action={
        hasAddButtonInHeader && (
          <IconButton icon={PlusIcon} variant="primary" label={t('fleet.add')} onPress={addDrone} />
        )
      }
    >
      <RecordList
        records={records}
        renderEntry={(entry) => <DroneCard entry={entry} onPress={() => editDrone(entry)} />}
        onEdit={editDrone}
        skeleton={<DroneListSkeleton />}
        footer={<PlanUsageRow collection="drones" />}
        emptyState={
          <EmptyState icon={DroneIcon} title={t('fleet.emptyTitle')} message={t('fleet.emptyMessage')}>
            <Button label={t('fleet.add')} icon={PlusIcon} onPress={addDrone} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
