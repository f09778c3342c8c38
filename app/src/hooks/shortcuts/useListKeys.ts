import type { ListItem } from '../conversations/useListItems';
import { useEngine } from '../session/useWorkspace';
import { useOpenConversationId } from './useOpenConversationId';
import { inTurnFrom, stepOf, useStrokes } from './useStrokes';

/** Alt with Up or Down moves through the conversations as listed, and with Shift through the unread ones. */
export function useListKeys(items: ListItem[], moveTo: (item: ListItem) => void): void {
  const { conversations } = useEngine();
  const readOpenId = useOpenConversationId();
  useStrokes((stroke) => {
    const step = stepOf(stroke);
    if (!step || !stroke.alt || stroke.command || stroke.covered) return false;
    const openId = readOpenId();
    const rows = items.filter(({ type }) => type === 'conversation');
    const index = rows.findIndex(({ id }) => id === openId);
    const next = inTurnFrom(rows, index, step).find(({ id }) => !stroke.shift || conversations.get(id)?.unreadCount);
    if (next) moveTo(next);
    return true;
  });
}
