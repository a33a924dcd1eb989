import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
  fetchOpenReports,
  fetchPendingSpots,
  fetchReviewedZones,
  fetchReviewSpot,
  fetchReviewSummary,
  fetchZoneDetail,
  type Page,
} from '../services/review.api';

export type ReviewSpot = Awaited<ReturnType<typeof fetchReviewSpot>>;

/** Other reviewers change this data, so each screen fetches it on mount, also while the socket is down. */
const SHARED_OPTIONS = { staleTime: 0, meta: { suppressErrorToast: true } };

function usePagedQuery<Item>(name: string, fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  return useInfiniteQuery({
    ...SHARED_OPTIONS,
    queryKey: ['review', name],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export const usePendingSpots = () => usePagedQuery('spots', fetchPendingSpots);
export const useOpenReports = () => usePagedQuery('reports', fetchOpenReports);
export const useReviewedZones = () => usePagedQuery('zones', fetchReviewedZones);

export function useReviewSummary() {
  return useQuery({ ...SHARED_OPTIONS, queryKey: ['review', 'summary'], queryFn: fetchReviewSummary });
}

export function useReviewSpot(spotId: string) {
  return useQuery({
    ...SHARED_OPTIONS,
    queryKey: ['review', 'spot', spotId],
    queryFn: () => fetchReviewSpot(spotId),
    // A cached copy would count as the version that the reviewer saw.
    gcTime: 0,
  });
}

export function useZoneDetail(zoneId: string) {
  return useQuery({
    ...SHARED_OPTIONS,
    queryKey: ['review', 'zone', zoneId],
    queryFn: () => fetchZoneDetail(zoneId),
    // The editor must start from the stored version, never from a cached one.
    gcTime: 0,
  });
}
