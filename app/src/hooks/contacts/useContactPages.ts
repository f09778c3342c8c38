import { type Contact, type ContactQuery, limits, routes } from '@bpc/protocol';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '../session/useWorkspace';

interface FoundContacts {
  contacts: Contact[];
  /** More match than the server will list. */
  partial: boolean;
}

/** The contacts that fit a search, or all of them, a page at a time. The last answer stays until the next arrives. */
export function useContactPages(
  text: string,
  { source = 'all', enabled = true }: { source?: ContactQuery['source']; enabled?: boolean } = {},
): UseInfiniteQueryResult<FoundContacts> {
  const api = useApi();
  const query = { q: text.trim().slice(0, limits.contactTextLength), source };
  return useInfiniteQuery({
    queryKey: keyOf(routes.listContacts, { query }),
    queryFn: ({ pageParam }) => api.call(routes.listContacts, { query: { ...query, after: pageParam } }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => ({
      contacts: pages.flatMap(({ items }) => items),
      partial: pages.some(({ partial }) => partial),
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled,
  });
}
