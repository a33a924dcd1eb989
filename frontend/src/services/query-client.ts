import { onlineManager, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';

import { ApiError } from './api-error';
import { logError, runInBackground } from './logger';
import { showErrorToast } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    /** `suppressErrorToast` is for a query whose screen shows the failure with its own Retry, or has a fallback. */
    queryMeta: { suppressErrorToast?: boolean };
  }
}

const STALE_TIME_MS = 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The default networkMode pauses a query offline, which would also pause its read of the local cache.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: STALE_TIME_MS },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      logError('query', error);
      const isServerFailure = error instanceof ApiError && error.isTransient && onlineManager.isOnline();
      if (isServerFailure && !query.meta?.suppressErrorToast) showErrorToast(error, retryFailedQueries);
    },
  }),
});

/** Cancels and invalidates. An invalidation alone keeps a query's first request, whose response can be outdated. */
export async function restartQueries(filters: QueryFilters): Promise<void> {
  await Promise.all([queryClient.cancelQueries(filters), queryClient.invalidateQueries(filters)]);
}

function retryFailedQueries(): void {
  const refetch = queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
  runInBackground('retry failed queries', refetch);
}
