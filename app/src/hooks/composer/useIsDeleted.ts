import type { Place } from '@/sync/drafts';
import { useTimeline } from '../chat/useTimeline';
import { useEngine } from '../session/useWorkspace';

/** Whether a message that this device holds has been deleted. */
export function useIsDeleted(place: Place, messageId: string): boolean {
  const { histories } = useEngine();
  // A timeline renders again whenever the conversation's history changes.
  useTimeline(place, null);
  return Boolean(histories.peek(place.conversationId)?.history.get(messageId)?.deletedAt);
}
