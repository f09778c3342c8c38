import { useMemo } from 'react';
import { useStore } from 'zustand';
import { byActivity } from '../conversations/listOrder';
import { useConversationTitle } from '../messaging/useConversationTitle';
import { usePeople } from '../session/usePeople';
import { useEngine } from '../session/useWorkspace';

/** The senders and the conversations that a search can be narrowed to. */
export function useFilterOptions(): Record<'from' | 'in', { value: string; label: string }[]> {
  const people = usePeople();
  const conversations = useStore(useEngine().conversations.store, ({ byId }) => byId);
  const titleOf = useConversationTitle();
  return useMemo(
    () => ({
      from: [...people.values()].map(({ id, displayName }) => ({ value: id, label: displayName })),
      in: [...conversations.values()].sort(byActivity).map((chat) => ({ value: chat.id, label: titleOf(chat) })),
    }),
    [people, conversations, titleOf],
  );
}
