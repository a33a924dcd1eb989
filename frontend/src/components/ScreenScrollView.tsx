import { useState } from 'react';
import { RefreshControl, ScrollView, type RefreshControlProps, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { runInBackground } from '@/services/logger';

type RefreshHandler = () => Promise<unknown>;

/** A RefreshControl that spins until `onRefresh` settles. */
export function PullToRefresh({
  onRefresh,
  ...props
}: Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & { onRefresh: RefreshHandler }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    runInBackground(
      'pull to refresh',
      onRefresh().finally(() => setIsRefreshing(false)),
    );
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}

/** The scrolling body of a screen, with the standard margins and gaps. */
export function ScreenScrollView({
  onRefresh,
  contentContainerStyle,
  ...props
}: ScrollViewProps & { onRefresh?: RefreshHandler }) {
  const { tw } = useTheme();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[tw`grow gap-4 px-4 pb-6 pt-2`, contentContainerStyle]}
      {...props}
    />
  );
}
