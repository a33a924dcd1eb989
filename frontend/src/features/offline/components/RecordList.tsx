import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { PullToRefresh, ScreenScrollView } from '@/components/ScreenScrollView';
import { ListSkeleton } from '@/components/Skeleton';
import { ExpiredSessionBanner } from '@/features/auth/components/ExpiredSessionBanner';
import { useCurrentUser } from '@/features/auth/session-store';
import { useTheme } from '@/hooks/use-theme';

import type { RecordEntry } from '../apply-pending-edits';
import { OfflineBanner } from './OfflineBanner';
import { RefusedEditNotice } from './RefusedEditNotice';

interface RecordListProps<Entry> {
  /** The result of `useRecords`. */
  records: { entries: Entry[]; isLoading: boolean; error: unknown; refetch: () => Promise<void> };
  renderEntry: (entry: Entry) => ReactNode;
  /** Opens the form that can correct a refused edit. */
  onEdit?: (entry: Entry) => void;
  emptyState: ReactNode;
  /** The loading state. It defaults to rows with a thumbnail. */
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

type PlaceholderProps = Pick<RecordListProps<unknown>, 'records' | 'emptyState' | 'skeleton'>;

function RecordListPlaceholder({ records, emptyState, skeleton = <ListSkeleton rowCount={3} /> }: PlaceholderProps) {
  const isSignedIn = useCurrentUser() !== null;
  if (records.error) {
    return (
      <ScreenScrollView>
        <ErrorState error={records.error} onRetry={records.refetch} />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView onRefresh={isSignedIn ? records.refetch : undefined}>
      {isSignedIn ? <OfflineBanner /> : <ExpiredSessionBanner />}
      {records.isLoading ? skeleton : emptyState}
    </ScreenScrollView>
  );
}

/** The user's records of one collection, with the loading, empty, error, offline and refused states. */
export function RecordList<Entry extends RecordEntry>(props: RecordListProps<Entry>) {
  const { records, renderEntry, onEdit, header, footer } = props;
  const { tw } = useTheme();
  if (records.entries.length === 0) return <RecordListPlaceholder {...props} />;
  return (
    <FlashList
      data={records.entries}
      keyExtractor={(entry) => entry.id}
      // The default keeps the first visible row in place, which would hide a new row or banner above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-4 pb-4`}
      refreshControl={<PullToRefresh onRefresh={records.refetch} />}
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          {/* The gap after this empty view exists only when a banner follows. */}
          <View />
          <OfflineBanner />
          {header}
        </View>
      }
      ListFooterComponent={<View style={tw`gap-3 pt-3`}>{footer}</View>}
      renderItem={({ item: entry }) => (
        <View style={tw`gap-2 pt-3`}>
          {renderEntry(entry)}
          <RefusedEditNotice entry={entry} onEdit={onEdit && (() => onEdit(entry))} />
        </View>
      )}
    />
  );
}
