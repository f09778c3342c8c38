import { routes, type SmsMessage, type TextThread } from '@bpc/protocol';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { usePages } from '../session/usePages';
import { useApi } from '../session/useWorkspace';

/** My threads, newest first, a page at a time. */
export function useTextThreads(): UseInfiniteQueryResult<TextThread[]> {
  const api = useApi();
  return usePages(
    keyOf(routes.listTextThreads),
    (before) => api.call(routes.listTextThreads, { query: { before } }),
    ({ last }) => last.id,
  );
}

/** My texts with one party, newest first, a page at a time. */
export function useTextsWith(party: string): UseInfiniteQueryResult<SmsMessage[]> {
  const api = useApi();
  const query = { with: party };
  return usePages(
    keyOf(routes.listTexts, { query }),
    (before) => api.call(routes.listTexts, { query: { ...query, before } }),
    ({ id }) => id,
  );
}
