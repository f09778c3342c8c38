import { showsInRoom } from '@bpc/protocol';
import { useMemo } from 'react';
import { notifyFailure } from '@/api/describeFailure';
import { setUnreadHold } from '@/stores/unreadHoldStore';
import { type Place, placeKey } from '@/sync/drafts';
import type { ShownMessage } from '@/sync/outbox/entry';
import { useEngine, useMyId } from '../session/useWorkspace';
import { useGoTo } from '../shell/useGoTo';
import { useLayout } from '../shell/useLayout';
import { useOpenThread } from '../threads/useOpenThread';
import type { TimelineScope } from './useTimelineScope';

const rowsNearEnd = 10;

/** What a timeline hands to its rows. */
export function useScopeValue(place: Place, messages: ShownMessage[], highlightedId?: string): TimelineScope {
  const { readMarks } = useEngine();
  const myId = useMyId();
  const goTo = useGoTo();
  const { wide } = useLayout();
  const openThread = useOpenThread(place.conversationId);
  const lastOwnId = messages
    .slice(-rowsNearEnd)
    .findLast(({ senderId, kind }) => senderId === myId && kind !== 'system')?.id;
  return useMemo(
    () => ({
      place,
      highlightedId,
      lastOwnId,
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
    [place, highlightedId, lastOwnId, openThread, readMarks, wide, goTo],
  );
}
