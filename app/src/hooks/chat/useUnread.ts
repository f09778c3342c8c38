import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { setUnreadHold, useUnreadHolds } from '@/stores/unreadHoldStore';
import { type Place, placeKey } from '@/sync/drafts';
import { useConversation } from '../messaging/useConversation';
import { useEngine } from '../session/useWorkspace';

export interface Unread {
  count: number;
  /** Where the "New" divider stands, if there is one. */
  newAfter?: number;
  /** Whether being on screen counts as being read. */
  mayRead: boolean;
  /** What the cache held as unread turned out to be read on another device. */
  corrected: boolean;
  /** Ends the hold that Mark unread put on reading. */
  resume: () => void;
}

/** False until the server has said where I stand, or has turned out to be out of reach. */
function useSettled(): boolean {
  const { link, catchingUp } = useEngine();
  const connecting = useStore(link.store, ({ status }) => status === 'connecting');
  const busy = useStore(catchingUp) || connecting;
  const [settled, setSettled] = useState(!busy);
  if (!settled && !busy) setSettled(true);
  return settled;
}

/**
 * What is unread in a place. The divider stays put while I read, and moves only when something arrives
 * that I am not `watching`, or when I mark a message unread.
 */
export function useUnread(place: Place, watching: boolean): Unread {
  const { conversationId, threadId } = place;
  const conversation = useConversation(conversationId);
  const thread = conversation?.unreadThreads.find((unread) => unread.threadId === threadId);
  const count = (threadId ? thread : conversation?.timeline)?.unreadCount ?? 0;
  const unreadAfter = count > 0 ? (threadId ? thread : conversation)?.readSeq : undefined;
  const anyUnread = count > 0;
  const settled = useSettled();
  const key = placeKey(place);
  const hold = useUnreadHolds((holds) => holds[key]);
  const resume = useCallback(() => setUnreadHold(key, undefined), [key]);
  useFocusEffect(useCallback(() => resume, [resume]));

  const [divider, setDivider] = useState({ anyUnread, after: unreadAfter, corrected: false });
  const wanted = hold === undefined ? unreadAfter : Math.min(hold, unreadAfter ?? hold);
  if ((!settled || hold !== undefined) && divider.after !== wanted) {
    const readElsewhere = !settled && divider.after !== undefined && (wanted ?? Infinity) > divider.after;
    setDivider({ anyUnread, after: wanted, corrected: divider.corrected || readElsewhere });
  } else if (divider.anyUnread !== anyUnread) {
    setDivider({ ...divider, anyUnread, after: anyUnread && !watching ? unreadAfter : divider.after });
  }
  const mayRead = settled && hold === undefined;
  return { count, newAfter: divider.after, mayRead, corrected: divider.corrected, resume };
}
