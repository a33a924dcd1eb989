import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/use-dependencies';
import { runInBackground } from '@/services/logger';

const QUERY_KEY = ['notification-permission'];

/** Reads the permission again on every foreground, because the user can change it in the system settings. */
export function useNotificationPermission() {
  const { notifications } = useDependencies();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => notifications.getPermission(), staleTime: 0 });

  function requestPermission(): void {
    const request = notifications.requestPermission().then((result) => queryClient.setQueryData(QUERY_KEY, result));
    runInBackground('request notification permission', request);
  }

  return { permission: query.data, checkedAtMs: query.dataUpdatedAt, requestPermission };
}
