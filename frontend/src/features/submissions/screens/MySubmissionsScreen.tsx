import { useNavigation } from '@react-navigation/native';
import FilePenIcon from 'lucide-react-native/icons/file-pen';
import MapPinPlusIcon from 'lucide-react-native/icons/map-pin-plus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { useCurrentUser } from '@/features/auth/session-store';
import { RecordList } from '@/features/offline/components/RecordList';
import { useRecords } from '@/features/offline/hooks/use-records';
import { OwnReportList } from '@/features/reports/components/OwnReportList';
import { useTheme } from '@/hooks/use-theme';

import { SignInPrompt } from '../components/SignInPrompt';
import { SubmissionCard } from '../components/SubmissionCard';
import { useSpotDraft } from '../hooks/use-spot-draft';
import { openAddSpot, openEditSpot } from '../open-spot-form';

const SECTIONS = ['spots', 'reports'] as const;

function DraftCard({ userId }: { userId: string }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft } = useSpotDraft(userId);
  if (!draft) return null;
  return (
    <Card style={tw`mt-1 border-dashed border-accent/50`}>
      <ListRow
        icon={FilePenIcon}
        title={draft.values.name.trim() || t('submissions.draft.unnamed')}
        subtitle={t('submissions.draft.notSubmitted')}
        onPress={() => navigation.navigate('SpotForm', { resumesDraft: true })}
      />
    </Card>
  );
}

function OwnSpotList({ userId }: { userId: string }) {
  const { t } = useTranslation();
  return (
    <RecordList
      records={useRecords('spots')}
      renderEntry={(entry) => <SubmissionCard entry={entry} userId={userId} />}
      onEdit={({ id }) => openEditSpot(id)}
      emptyState={
        <EmptyState icon={MapPinPlusIcon} title={t('submissions.empty.title')} message={t('submissions.empty.message')}>
          <Button icon={PlusIcon} label={t('submissions.empty.action')} onPress={() => openAddSpot()} />
        </EmptyState>
      }
    />
  );
}

export function MySubmissionsScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('spots');
  if (!user) return <SignInPrompt title={t('submissions.title')} />;
  return (
    <StackScreen
      title={t('submissions.title')}
      action={
        <IconButton icon={PlusIcon} color="accent" label={t('submissions.addSpot')} onPress={() => openAddSpot()} />
      }
    >
      <View style={tw`gap-1 px-4`}>
        <ChoiceChips
          values={SECTIONS}
          selected={section}
          getLabel={(name) => t(`submissions.sections.${name}`)}
          onSelect={setSection}
        />
        {section === 'spots' && <DraftCard userId={user.id} />}
      </View>
      {section === 'spots' ? <OwnSpotList userId={user.id} /> : <OwnReportList />}
    </StackScreen>
  );
}
