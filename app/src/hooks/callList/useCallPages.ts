import { type CallQuery, type CallRecord, isLiveCall, type List, routes } from '@bpc/protocol';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '../session/useWorkspace';

export type CallView = CallQuery['view'];
export type CallPages = InfiniteData<List<CallRecord>>;

export const pastCallsOf = ({ pages }: CallPages): CallRecord[] =>
  pages.flatMap(({ items }) => items).filter((record) => !isLiveCall(record));

/** My past calls, newest first, a page at a time. Any news of a call fetches them again. */
export function useCallPages(view: CallView): UseInfiniteQueryResult<CallRecord[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keyOf(routes.listCalls, { query: { view } }),
    queryFn: ({ pageParam }) => api.call(routes.listCalls, { query: { view, before: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.position : undefined),
    select: pastCallsOf,
    staleTime: Infinity,
    meta: { keep: true },
  });
}
