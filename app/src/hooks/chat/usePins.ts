import { type List, type Message, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRequest } from '../session/useRequest';
import { useEngine } from '../session/useWorkspace';

/** A conversation's pinned messages, kept up to date while they are shown and forgotten afterwards. */
export function usePins(id: string): UseQueryResult<List<Message>> {
  const { link } = useEngine();
  const pins = useRequest(routes.listPins, { params: { id } }, { gcTime: 0 });
  const { refetch } = pins;
  useEffect(
    () => link.on('message:updated', ([message]) => message?.conversationId === id && void refetch()),
    [link, id, refetch],
  );
  return pins;
}
