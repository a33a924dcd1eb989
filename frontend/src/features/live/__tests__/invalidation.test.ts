import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/query-client';

import { invalidateEventData } from '../invalidation';

it('replaces the first request of a query, whose response can predate the event', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('before the event').mockResolvedValueOnce('after the event');
  const observer = new QueryObserver(queryClient, { queryKey: ['spots', 'tile', '8,46,9,47'], queryFn });
  const unsubscribe = observer.subscribe(jest.fn());

  invalidateEventData({ type: 'zones' });

  await waitFor(() => expect(observer.getCurrentResult().isSuccess).toBe(true));
  expect(observer.getCurrentResult().data).toBe('after the event');
  unsubscribe();
});
