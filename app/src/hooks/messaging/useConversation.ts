import type { Conversation } from '@bpc/protocol';
import { useStore } from 'zustand';
import { useEngine } from '../session/useWorkspace';

/** Undefined for a conversation that I am not in, and until the list has loaded. */
export function useConversation(id: string): Conversation | undefined {
  return useStore(useEngine().conversations.store, ({ byId }) => byId.get(id));
}
