import { type List, routes, type SmsMessage, type TextThread } from '@bpc/protocol';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '../session/useWorkspace';

const keptPages = { initialPageParam: '', staleTime: Infinity, meta: { keep: true } };
const itemsOf = <Item>({ pages }: InfiniteData<List<Item>>): Item[] => pages.flatMap(({ items }) => items);

/** My threads, newest first, a page at a time. */
export function useTextThreads(): UseInfiniteQueryResult<TextThread[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...keptPages,
    queryKey: keyOf(routes.listTextThreads),
    queryFn: ({ pageParam }) => api.call(routes.listTextThreads, { query: { before: pageParam || undefined } }),
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.last.id : undefined),
    select: itemsOf<TextThread>,
  });
}

/** My texts with one party, newest first, a page at a time. */
export function useTextsWith(party: string): UseInfiniteQueryResult<SmsMessage[]> {
  const api = useApi();
  const query = { with: party };
  return useInfiniteQuery({
    ...keptPages,
    queryKey: keyOf(routes.listTexts, { query }),
    queryFn: ({ pageParam }) => api.call(routes.listTexts, { query: { ...query, before: pageParam || undefined } }),
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.id : undefined),
    select: itemsOf<SmsMessage>,
  });
}
