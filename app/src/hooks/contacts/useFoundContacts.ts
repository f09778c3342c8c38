import { type Contact, type ContactQuery, limits, routes } from '@bpc/protocol';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { searchContacts } from '@/utils/contactSearch';
import { useMe } from '../session/useMe';
import { useApi } from '../session/useWorkspace';
import type { PagedRequest } from '../shell/useLoadMore';
import { useKeptContacts } from './useKeptContacts';

export interface FoundContacts {
  /** Its `data` is undefined for as long as it cannot be told whether anything matches. */
  request: PagedRequest<Contact>;
  /** Why there may be others: the server lists no more, or it has failed and these are from the device. */
  caveat?: 'partial' | 'kept' | 'keptPart';
}

/** The contacts that fit a search, or all of them. Those on the device stand in until the server answers, and offline. */
export function useFoundContacts(
  text: string,
  { source = 'all', enabled = true }: { source?: ContactQuery['source']; enabled?: boolean } = {},
): FoundContacts {
  const api = useApi();
  const country = useMe()?.organisation.country ?? '';
  const kept = useKeptContacts();
  const query = { q: text.trim().slice(0, limits.contactTextLength), source };
  const request = useInfiniteQuery({
    queryKey: keyOf(routes.listContacts, { query }),
    queryFn: ({ pageParam }) => api.call(routes.listContacts, { query: { ...query, after: pageParam } }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled,
  });
  const pages = request.data?.pages;
  const listed = pages?.flatMap(({ items }) => items) ?? [];
  if (!enabled) return { request: { ...request, data: [] } };
  if (pages && !request.isPlaceholderData)
    return {
      request: { ...request, data: listed },
      caveat: pages.some(({ partial }) => partial) ? 'partial' : undefined,
    };

  const atHand = new Map([...(kept.data?.items ?? []), ...listed].map((contact) => [contact.id, contact]));
  const found = searchContacts([...atHand.values()], query.q, country).filter(
    ({ sourceId }) => source === 'all' || !sourceId,
  );
  const holdsAll = kept.data?.more === false;
  const isSure = found.length > 0 || (holdsAll && (request.isError || !kept.isStale));
  return {
    request: { ...request, hasNextPage: false, data: isSure ? found : undefined },
    caveat: isSure && request.isError ? (holdsAll ? 'kept' : 'keptPart') : undefined,
  };
}
