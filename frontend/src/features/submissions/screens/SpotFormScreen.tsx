import FilePenIcon from 'lucide-react-native/icons/file-pen';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ListSkeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { useCurrentUser } from '@/features/auth/session-store';
import type { RootParamList, RootScreenProps } from '@/navigation/route-params';

import { SignInPrompt } from '../components/SignInPrompt';
import { SpotFormSteps } from '../components/SpotFormSteps';
import { useInitialDraft } from '../hooks/use-initial-draft';
import { useSpotDraft } from '../hooks/use-spot-draft';

type SpotFormLoaderProps = NonNullable<RootParamList['SpotForm']> & { title: string; userId: string };

function SpotFormLoader({ title, userId, spotId, point, resumesDraft = false }: SpotFormLoaderProps) {
  const { t } = useTranslation();
  const draftHandle = useSpotDraft(userId, spotId);
  const start = useInitialDraft(draftHandle, { spotId, resumesDraft });

  if (start.status === 'ready') {
    return <SpotFormSteps title={title} initialDraft={start.draft} draftHandle={draftHandle} startPoint={point} />;
  }
  return (
    <StackScreen title={title} dismissal="close">
      <ScreenScrollView>
        {start.status === 'loading' && <ListSkeleton rowCount={2} />}
        {start.status === 'error' && <ErrorState error={start.error} onRetry={start.refetch} />}
        {start.status === 'missing' && <EmptyState icon={MapPinOffIcon} tone="unknown" title={t('errors.not_found')} />}
        {start.status === 'hasSavedDraft' && (
          <EmptyState
            icon={FilePenIcon}
            title={t('submissions.draft.resumeTitle')}
            message={t('submissions.draft.resumeMessage', {
              name: start.draft.values.name.trim() || t('submissions.draft.unnamed'),
            })}
          >
            <Button label={t('submissions.draft.resume')} onPress={start.resumeDraft} />
            <Button variant="plain" label={t('submissions.draft.startOver')} onPress={start.replaceDraft} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

export function SpotFormScreen({ route: { params } }: RootScreenProps<'SpotForm'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const title = t(params?.spotId ? 'submissions.editSpot' : 'submissions.addSpot');
  if (!user) return <SignInPrompt title={title} />;
  return <SpotFormLoader key={`${user.id} ${params?.spotId}`} title={title} userId={user.id} {...params} />;
}
