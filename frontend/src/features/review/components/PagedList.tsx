import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ErrorState } from '@/components/ErrorState';
import { PullToRefresh, ScreenScrollView } from '@/components/ScreenScrollView';
import { ListSkeleton } from '@/components/Skeleton';
import { useTheme } from '@/hooks/use-theme';
import { getErrorMessage } from '@/services/error-message';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderCard: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** Loads the next page at the end of the list. A failure keeps the loaded pages, and offers Retry where it occurred. */
export function PagedList<Item extends { id: string }>({ query, renderCard, emptyState }: PagedListProps<Item>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { data: items, error, refetch } = query;

  function renderFailure(onPress: () => void) {
    const action = { label: t('common.retry'), onPress };
    return (
      <View style={tw`pb-3`}>
        <Banner icon={CloudAlertIcon} message={getErrorMessage(error)} action={action} />
      </View>
    );
  }

  function loadNextPage() {
    // Without `cancelRefetch: false`, the call would cancel the refetch that follows a decision.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <ListSkeleton rowCount={1} />;
    return query.isFetchNextPageError ? renderFailure(loadNextPage) : null;
  }

  if (!items?.length) {
    const placeholder = items ? emptyState : <ListSkeleton />;
    return (
      <ScreenScrollView onRefresh={refetch}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : placeholder}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={tw`pb-3`}>{renderCard(item)}</View>}
      ListHeaderComponent={query.isRefetchError ? renderFailure(() => refetch()) : null}
      ListFooterComponent={renderFooter()}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-4 pb-6 pt-2`}
    />
  );
}
