import { routes, type RouteInput } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '@/hooks/session/useWorkspace';

/** Saves a change to my profile or settings. */
export function useUpdateMe(): (change: RouteInput<typeof routes.updateMe>['body']) => Promise<void> {
  const api = useApi();
  const queries = useQueryClient();
  return useCallback(
    async (body) => {
      queries.setQueryData(keyOf(routes.getMe), await api.call(routes.updateMe, { body }));
    },
    [api, queries],
  );
}
