import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListSkeleton } from '@/components/Skeleton';
import { useTheme } from '@/hooks/use-theme';
import { getErrorMessage } from '@/services/error-message';

import { CardList, type CardListProps } from './CardList';

interface PagedListProps<Item> extends Pick<CardListProps<Item>, 'renderCard' | 'emptyState'> {
  query: UseInfiniteQueryResult<Item[]>;
}

/** Loads the next page at the end of the list. A failure keeps the loaded pages, and offers Retry where it occurred. */
export function PagedList<Item extends { id: string }>({ query, ...listProps }: PagedListProps<Item>) {
  const { tw } = useTheme();
  const { t } = useTranslation();

  function renderFailure(onPress: () => void) {
    const action = { label: t('common.retry'), onPress };
    return (
      <View style={tw`pb-3`}>
        <Banner icon={CloudAlertIcon} message={getErrorMessage(query.error)} action={action} />
      </View>
    );
  }

  function loadNextPage() {
    // Without `cancelRefetch: false`, the call would cancel the refetch that follows a decision.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <ListSkeleton rowCount={1} />;
    return query.isFetchNextPageError ? renderFailure(loadNextPage) : undefined;
  }

  return (
    <CardList
      {...listProps}
      items={query.data}
      error={query.error}
      getKey={({ id }) => id}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      header={query.isRefetchError ? renderFailure(() => query.refetch()) : undefined}
      footer={renderFooter()}
    />
  );
}
