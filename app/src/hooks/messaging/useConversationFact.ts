import type { Conversation } from '@bpc/protocol';
import { useStore } from 'zustand';
import { useEngine } from '../session/useWorkspace';

/** One value from a conversation, so that a row is not drawn again with each new message. */
export function useConversationFact<Fact>(id: string, read: (conversation: Conversation) => Fact): Fact | undefined {
  return useStore(useEngine().conversations.store, ({ byId }) => {
    const conversation = byId.get(id);
    return conversation && read(conversation);
  });
}
