import { type ConversationInfo, routes } from '@bpc/protocol';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { notifyFailure } from '@/api/describeFailure';
import { useNameSearch } from '../conversations/useNameSearch';
import { useRequest } from '../session/useRequest';
import { useApi, useEngine } from '../session/useWorkspace';

interface Directory {
  /** By name, or best match first. Undefined until known. */
  rooms?: ConversationInfo[];
  request: UseQueryResult;
}

const wordsOf = ({ name, description }: ConversationInfo): string => [name, description].join(' ');

/** The open rooms whose name or description matches. */
export function useDirectory(query: string): Directory {
  const request = useRequest(routes.listOpenRooms, undefined, { staleTime: 0 });
  const { data } = request;
  const byName = useMemo(() => [...(data?.items ?? [])].sort((a, b) => wordsOf(a).localeCompare(wordsOf(b))), [data]);
  const matches = useNameSearch(byName, wordsOf, query);
  return { rooms: data && matches, request };
}

/** Joins an open room, and gives its id once the list holds it. */
export function useJoinRoom(): UseMutationResult<string, Error, string> {
  const api = useApi();
  const { conversations } = useEngine();
  return useMutation({
    async mutationFn(id) {
      await api.call(routes.joinRoom, { params: { id } });
      await conversations.refresh();
      return id;
    },
    onError: (error: Error) => notifyFailure(error),
  });
}
