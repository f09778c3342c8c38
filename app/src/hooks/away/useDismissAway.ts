import { type Absence, type AwaySummary, routes } from '@bpc/protocol';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { notifyFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '../session/useWorkspace';

/** Clears the summary that I have seen, on all my devices. */
export function useDismissAway(): UseMutationResult<void, unknown, Absence> {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ until }: Absence) => api.call(routes.dismissAway, { body: { until } }),
    onSuccess: (_, { until }) =>
      client.setQueryData<AwaySummary>(keyOf(routes.getAway), (summary) =>
        summary?.absence?.until === until ? { absence: null, items: [], more: false } : summary,
      ),
    onError: notifyFailure,
  });
}
