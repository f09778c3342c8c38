import { routes, type SpamEntry } from '@bpc/protocol';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '../session/useWorkspace';

/** Newest first, a page at a time. */
export function useSpamList(): UseInfiniteQueryResult<SpamEntry[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keyOf(routes.listSpam),
    queryFn: ({ pageParam }) => api.call(routes.listSpam, { query: { before: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    gcTime: 0,
  });
}
