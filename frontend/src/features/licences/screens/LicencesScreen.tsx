import { useNavigation } from '@react-navigation/native';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import PlusIcon from 'lucide-react-native/icons/plus';
import ScanIcon from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/TabScreen';
import { PlanUsageRow } from '@/features/billing/components/PlanUsageRow';
import { requireCapacity } from '@/features/billing/plan-gate';
import { useDrones } from '@/features/fleet/hooks/use-drones';
import { RecordList } from '@/features/offline/components/RecordList';
import { useTheme } from '@/hooks/use-theme';

import { ExpiryNotice } from '../components/ExpiryNotice';
import { LicenceCard } from '../components/LicenceCard';
import { LicenceListSkeleton } from '../components/LicenceListSkeleton';
import { ReminderRow } from '../components/ReminderRow';
import { useLicences } from '../hooks/use-licences';
import { useToday } from '../hooks/use-today';

export function LicencesScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const records = useLicences();
  const { drones } = useDrones();
  const hasLicences = records.licences.length > 0;
  const hasAddButtonInHeader = hasLicences || records.error !== null;

  const addLicence = () => requireCapacity('licences', () => navigation.navigate('LicenceForm', {}));
  const editLicence = ({ id }: { id: string }) => navigation.navigate('LicenceForm', { licenceId: id });

  return (
    <TabScreen
      title={t('licences.title')}
      action={
        hasAddButtonInHeader && (
          <IconButton icon={PlusIcon} variant="primary" label={t('licences.add')} onPress={addLicence} />
        )
      }
    >
      <RecordList
        records={records}
        renderEntry={(entry) => <LicenceCard entry={entry} today={today} onPress={() => editLicence(entry)} />}
        onEdit={editLicence}
        skeleton={<LicenceListSkeleton cardCount={2} />}
        header={<ExpiryNotice licences={records.licences} today={today} />}
        footer={
          <>
            <ReminderRow />
            <PlanUsageRow collection="licences" />
          </>
        }
        emptyState={
          <EmptyState icon={IdCardIcon} title={t('licences.emptyTitle')} message={t('licences.emptyMessage')}>
            <Button label={t('licences.add')} icon={PlusIcon} onPress={addLicence} />
          </EmptyState>
        }
      />
      {(hasLicences || drones.length > 0) && (
        <Button
          label={t('licences.papers.show')}
          icon={ScanIcon}
          variant={hasLicences ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('Papers')}
          style={tw`mx-4 mb-3 mt-2`}
        />
      )}
    </TabScreen>
  );
}
