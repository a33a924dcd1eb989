import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { PullToRefresh } from '@/components/ScreenScrollView';
import { ListSkeleton } from '@/components/Skeleton';
import { useTheme } from '@/hooks/use-theme';

export interface CardListProps<Item> {
  /** Undefined until the first load succeeds. */
  items: readonly Item[] | undefined;
  error: unknown;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  emptyState: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualized list of cards with its loading, error and empty states, and pull to refresh. */
export function CardList<Item>(props: CardListProps<Item>) {
  const { items, error, getKey, renderCard, emptyState, header, footer, onRefresh, onEndReached } = props;
  const { tw } = useTheme();
  const unloadedState = error ? <ErrorState error={error} onRetry={onRefresh} /> : <ListSkeleton />;
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={tw`pb-3`}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={items ? emptyState : unloadedState}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`px-4 pb-6 pt-2`}
    />
  );
}
