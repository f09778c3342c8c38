import { type Fax, type List, routes } from '@bpc/protocol';
import { type InfiniteData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import type { FaxBox } from '@/stores/faxBoxStore';
import { useApi } from '../session/useWorkspace';

export type FaxPages = InfiniteData<List<Fax>>;

export const faxesOf = ({ pages }: FaxPages): Fax[] => pages.flatMap(({ items }) => items);

/** My inbox or outbox, newest first, a page at a time. Any news of a fax fetches it again. */
export function useFaxPages(box: FaxBox): UseInfiniteQueryResult<Fax[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keyOf(routes.listFaxes, { query: { box } }),
    queryFn: ({ pageParam }) => api.call(routes.listFaxes, { query: { box, before: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.id : undefined),
    select: faxesOf,
    staleTime: Infinity,
    meta: { keep: true },
  });
}
