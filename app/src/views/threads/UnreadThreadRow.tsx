import { routes, type UnreadThread } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSummary } from '@/components/chat/MessageSummary';
import { Button } from '@/components/common/Button';
import { useRequest } from '@/hooks/session/useRequest';
import { useEngine } from '@/hooks/session/useWorkspace';

interface UnreadThreadRowProps {
  conversationId: string;
  thread: UnreadThread;
  onOpen: (threadId: string) => void;
}

/** A thread's root with the number of its unread replies, or just the number while the root is not at hand. */
export function UnreadThreadRow({ conversationId, thread, onOpen }: UnreadThreadRowProps): ReactElement {
  const { t } = useTranslation('threads');
  const { threadId: id, unreadCount } = thread;
  const held = useEngine().histories.peek(conversationId)?.history.get(id);
  const { data: root = held } = useRequest(routes.getMessage, { params: { id } }, { enabled: !held, gcTime: 0 });
  const replies = t('newReplies', { count: unreadCount });
  const open = (): void => onOpen(id);
  if (!root) return <Button variant="link" label={replies} onPress={open} />;
  return <MessageSummary message={root} where={() => replies} unread onPress={open} />;
}
