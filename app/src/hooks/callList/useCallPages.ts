import { type CallQuery, type CallRecord, isLiveCall, routes } from '@bpc/protocol';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { itemsOf, type Pages, usePages } from '../session/usePages';
import { useApi } from '../session/useWorkspace';

export type CallView = CallQuery['view'];

export const pastCallsOf = (pages: Pages<CallRecord>): CallRecord[] =>
  itemsOf(pages).filter((record) => !isLiveCall(record));

/** My past calls, newest first, a page at a time. Any news of a call fetches them again. */
export function useCallPages(view: CallView): UseInfiniteQueryResult<CallRecord[]> {
  const api = useApi();
  return usePages(
    keyOf(routes.listCalls, { query: { view } }),
    (before) => api.call(routes.listCalls, { query: { view, before } }),
    ({ position }) => position,
    pastCallsOf,
  );
}
