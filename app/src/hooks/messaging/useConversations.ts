import type { Conversation } from '@bpc/protocol';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useEngine } from '../session/useWorkspace';

/** All that I am in, by name. */
export function useConversations(): Conversation[] {
  const conversations = useStore(useEngine().conversations.store, ({ byId }) => byId);
  return useMemo(
    () => [...conversations.values()].sort((a, b) => (a.name ?? '').localeCompare(b.name ?? '')),
    [conversations],
  );
}
