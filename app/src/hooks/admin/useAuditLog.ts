import { type AuditEntry, routes } from '@bpc/protocol';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { itemsOf } from '../session/usePages';
import { useApi } from '../session/useWorkspace';

/** Newest first, and fetched afresh each time that it is opened. */
export function useAuditLog(): UseInfiniteQueryResult<AuditEntry[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keyOf(routes.listAudit),
    queryFn: ({ pageParam }) => api.call(routes.listAudit, { query: { before: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.id : undefined),
    select: itemsOf<AuditEntry>,
    gcTime: 0,
  });
}
