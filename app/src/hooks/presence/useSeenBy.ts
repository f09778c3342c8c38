import { type Message, routes } from '@bpc/protocol';
import { useEffect } from 'react';
import { useMe } from '../session/useMe';
import { useRequest } from '../session/useRequest';
import { useEngine } from '../session/useWorkspace';

/** A large room reads a message in a burst, which should cost few requests. */
const refetchMs = 1000;

/** An answer that names nobody is as good as none, and redraws nothing. */
const readersIn = ({ items }: { items: string[] }): string[] | undefined => (items.length > 0 ? items : undefined);

/** Who has read a message of mine that the server holds. Nobody, if I have switched "Seen by" off. */
export function useSeenBy({ id, conversationId }: Pick<Message, 'id' | 'conversationId'>): string[] {
  const { link } = useEngine();
  const enabled = useMe()?.user.preferences.shareSeen ?? false;
  const { data, refetch } = useRequest(
    routes.listSeenBy,
    { params: { id } },
    { enabled, staleTime: 0, select: readersIn },
  );
  useEffect(() => {
    if (!enabled) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopListening = link.on('seen:changed', (change) => {
      if (change.conversationId !== conversationId) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        void refetch();
      }, refetchMs);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [link, enabled, conversationId, refetch]);
  return (enabled && data) || [];
}
