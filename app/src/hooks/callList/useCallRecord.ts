import { type CallRecord, routes } from '@bpc/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { isRefusedAs } from '@/api/failure';
import { keyOf } from '@/api/queryKeys';
import type { Pages } from '../session/usePages';
import { useRequest } from '../session/useRequest';
import { pastCallsOf } from './useCallPages';

interface OneCall {
  record: CallRecord | undefined;
  /** There is no such call of mine. */
  gone: boolean;
  request: UseQueryResult<CallRecord>;
}

/** One call of mine. Its row in the history stands in for it at first, and offline. */
export function useCallRecord(id: string): OneCall {
  const queries = useQueryClient();
  const request = useRequest(routes.getCall, { params: { id } }, { gcTime: 0 });
  const gone = isRefusedAs(request.error, 'not_found', 'invalid');
  const listed = (): CallRecord | undefined =>
    queries
      .getQueriesData<Pages<CallRecord>>({ queryKey: keyOf(routes.listCalls) })
      .flatMap(([, pages]) => (pages ? pastCallsOf(pages) : []))
      .filter((record) => record.id === id)
      .sort((a, b) => b.rev - a.rev)[0];
  return { request, gone, record: gone ? undefined : (request.data ?? listed()) };
}
