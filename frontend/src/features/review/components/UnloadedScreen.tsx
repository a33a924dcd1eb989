import SearchXIcon from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { useTheme } from '@/hooks/use-theme';
import { hasErrorCode } from '@/services/api-error';

export function isRecordGone(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'deleted');
}

function RecordSkeleton() {
  const { tw } = useTheme();
  return (
    <SkeletonGroup style={tw`gap-3`}>
      <Skeleton style={tw`mb-1 h-56 rounded-card`} />
      <Skeleton style={tw`h-6 w-3/5`} />
      <Skeleton style={tw`h-3.5`} />
      <Skeleton style={tw`h-3.5 w-4/5`} />
      <Skeleton style={tw`mt-1 h-17 rounded-card`} />
    </SkeletonGroup>
  );
}

interface UnloadedScreenProps {
  title: string;
  query: { error: unknown; refetch: () => unknown };
  /** Shown when the record no longer exists, or when `isGone` is true. */
  goneText: { title: string; message?: string };
  isGone?: boolean;
}

/** The loading, failed and gone states of a staff screen that shows one record. */
export function UnloadedScreen({ title, query: { error, refetch }, goneText, isGone }: UnloadedScreenProps) {
  function renderState() {
    if (isGone || isRecordGone(error)) return <EmptyState icon={SearchXIcon} tone="unknown" {...goneText} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <RecordSkeleton />;
  }

  return (
    <StackScreen title={title}>
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </StackScreen>
  );
}
