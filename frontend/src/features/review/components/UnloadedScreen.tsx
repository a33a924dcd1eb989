import SearchXIcon from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ListSkeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { hasErrorCode } from '@/services/api-error';

export function isRecordGone(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'deleted');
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
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  }

  return (
    <StackScreen title={title}>
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </StackScreen>
  );
}
