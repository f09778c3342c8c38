import { useCallback } from 'react';
import type { Place } from '@/sync/drafts';
import { useEngine } from '../session/useWorkspace';

/** Gives a function to call on every keystroke. It tells the others every few seconds at most. */
export function useTypingSignal({ conversationId, threadId }: Place): () => void {
  const { typists } = useEngine();
  return useCallback(() => typists.signal({ conversationId, threadId }), [typists, conversationId, threadId]);
}
