import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  HistoryCursor,
  HistoryEntry,
  HistoryFilter,
  HistoryPage,
  SessionDetail,
} from '../domain/history/history';
import { useServices } from './use-services';

/** The entries of the pages loaded so far, newest first. */
export function useHistory(filter: HistoryFilter): UseInfiniteQueryResult<HistoryEntry[]> {
  const { history } = useServices();
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: ({ pageParam }) => history.getPage(filter, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A cached list would reload every page that was ever scrolled to.
    gcTime: 0,
  });
}

/** The data is null when no completed session has `id`. */
export function useSessionDetail(id: string): UseQueryResult<SessionDetail | null> {
  const { history } = useServices();
  return useQuery({
    queryKey: ['sessionDetail', id],
    queryFn: () => history.getDetail(id),
    // Forms take their initial values from the first result, so it must not be a stale one.
    gcTime: 0,
  });
}

function flattenPages({ pages }: { pages: HistoryPage[] }): HistoryEntry[] {
  return pages.flatMap((page) => page.entries);
}
