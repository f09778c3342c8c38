import { type RouteAnswer, routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { isRefusedAs, Unreachable } from '@/api/failure';
import { keyOf } from '@/api/queryKeys';
import { useApi } from '../session/useWorkspace';

type Link = RouteAnswer<typeof routes.linkAttachment>;
export type LinkPart = Exclude<keyof Link, 'expiresInMs'>;
export type FileFailure = 'offline' | 'gone' | 'unreadable' | 'other';

const renewEarlyMs = 60_000;
const forgetAfterMs = 15 * 60_000;

export function failureOf(error: unknown): FileFailure {
  if (error instanceof Unreachable) return 'offline';
  return isRefusedAs(error, 'not_found') ? 'gone' : 'other';
}

/** Gets a short-lived address of a file. It is held in memory alone, and used again unless a `fresh` one is asked for. */
export function useFileLink(id: string, part: LinkPart): (fresh: boolean) => Promise<string> {
  const api = useApi();
  const queries = useQueryClient();
  return useCallback(
    async (fresh) => {
      const input = { params: { id } };
      const link = await queries.fetchQuery<Link>({
        queryKey: keyOf(routes.linkAttachment, input),
        queryFn: () => api.call(routes.linkAttachment, input),
        staleTime: ({ state }) => (fresh || !state.data ? 0 : state.data.expiresInMs - renewEarlyMs),
        gcTime: forgetAfterMs,
      });
      return api.serverUrl + (link[part] ?? link.path);
    },
    [api, queries, id, part],
  );
}
