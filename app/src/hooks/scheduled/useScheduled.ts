import { type List, routes, type ScheduledMessage } from '@bpc/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import { useRequest } from '../session/useRequest';

/** My scheduled messages, soonest first. */
export function useScheduled(): UseQueryResult<List<ScheduledMessage>> {
  return useRequest(routes.listScheduled, undefined, { keep: true });
}

export function useRefetchScheduled(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: keyOf(routes.listScheduled) });
}
