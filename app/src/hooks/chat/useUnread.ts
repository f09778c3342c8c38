import { useState } from 'react';
import type { Place } from '@/sync/drafts';
import { useConversation } from '../messaging/useConversation';

interface Unread {
  count: number;
  /** Where the "New" divider stands, if there is one. */
  newAfter?: number;
}

/**
 * What is unread in a place. The divider stays put while I read, and moves only when something arrives
 * that I am not `watching`.
 */
export function useUnread({ conversationId, threadId }: Place, watching: boolean): Unread {
  const conversation = useConversation(conversationId);
  const thread = conversation?.unreadThreads.find((unread) => unread.threadId === threadId);
  const count = (threadId ? thread : conversation?.timeline)?.unreadCount ?? 0;
  const readSeq = (threadId ? thread : conversation)?.readSeq;
  const anyUnread = count > 0;
  const [divider, setDivider] = useState({ anyUnread, after: anyUnread ? readSeq : undefined });
  if (divider.anyUnread !== anyUnread) {
    setDivider({ anyUnread, after: anyUnread && !watching ? readSeq : divider.after });
  }
  return { count, newAfter: divider.after };
}
