import { routes, type Thread } from '@bpc/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keyOf } from '@/api/queryKeys';
import { useRequest } from '../session/useRequest';
import { useEngine } from '../session/useWorkspace';

/** A thread's root and whether I follow it, kept up to date. */
export function useThread(conversationId: string, id: string): UseQueryResult<Thread> {
  const { link } = useEngine();
  const queries = useQueryClient();
  useEffect(() => {
    const refetch = (): void =>
      void queries.invalidateQueries({ queryKey: keyOf(routes.getThread, { params: { id } }) });
    // Each reply changes the root, and following from another device changes my standing.
    const stops = [
      link.on('message:updated', (messages) => messages.some((message) => message.id === id) && refetch()),
      link.on('unread:count', (standing) => standing.conversationId === conversationId && refetch()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [link, queries, conversationId, id]);
  return useRequest(routes.getThread, { params: { id } }, { gcTime: 0 });
}
