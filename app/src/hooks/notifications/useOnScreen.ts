import { useEffect } from 'react';
import type { Place } from '@/sync/drafts';
import { useEngine } from '../session/useWorkspace';

/** Keeps a conversation or a thread from alerting while I am looking at it. */
export function useOnScreen({ conversationId, threadId }: Place, looking: boolean): void {
  const { attendance } = useEngine().alerts;
  useEffect(
    () => (looking ? attendance.show({ conversationId, threadId }) : undefined),
    [attendance, conversationId, threadId, looking],
  );
}
