import { showsInRoom } from '@bpc/protocol';
import { useMemo } from 'react';
import { notifyFailure } from '@/api/describeFailure';
import { setUnreadHold } from '@/stores/unreadHoldStore';
import { type Place, placeKey } from '@/sync/drafts';
import { useEngine } from '../session/useWorkspace';
import { useGoTo } from '../shell/useGoTo';
import { useLayout } from '../shell/useLayout';
import { useOpenThread } from '../threads/useOpenThread';
import type { TimelineScope } from './useTimelineScope';

/** What a timeline hands to its rows. */
export function useScopeValue(place: Place, highlightedId?: string): TimelineScope {
  const { readMarks } = useEngine();
  const goTo = useGoTo();
  const { wide } = useLayout();
  const openThread = useOpenThread(place.conversationId);
  return useMemo(
    () => ({
      place,
      highlightedId,
      openThread,
      markUnread(message) {
        // A root, or a reply that also went to the room, is unread in the room even when marked in its thread.
        const key = placeKey(showsInRoom(message) ? { conversationId: place.conversationId } : place);
        setUnreadHold(key, message.seq - 1);
        readMarks.markUnread(message.id).then(
          () => !wide && goTo('ConversationList'),
          (error: unknown) => {
            setUnreadHold(key, undefined);
            notifyFailure(error);
          },
        );
      },
    }),
    [place, highlightedId, openThread, readMarks, wide, goTo],
  );
}
