import { type AwayItemOf, limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SummaryRow } from '@/components/away/SummaryRow';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { useSenderName } from '@/hooks/chat/usePersonName';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useMessageGist } from '@/hooks/messaging/useMessageGist';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface AwayMessageRowProps {
  item: AwayItemOf<'message'>;
}

const icons = {
  direct: 'chatbubble-outline',
  mention: 'at-outline',
  thread: 'chatbubbles-outline',
  room: 'people-outline',
} as const;

/** A mention opens at its message. A chat, thread or room opens where my reading stopped. */
export function AwayMessageRow({ item: { why, message, count, urgent } }: AwayMessageRowProps): ReactElement {
  const { t } = useTranslation('away', { keyPrefix: 'message' });
  const { conversationId, threadId } = message;
  const goTo = useGoTo();
  const openMessage = useOpenMessage();
  const titleOf = useConversationTitle();
  const conversation = useConversation(conversationId);
  const name = useSenderName()(message);
  const text = useMessageGist()(message);

  const place = conversation ? titleOf(conversation) : name;
  const total = count < limits.unreadCount ? count : t('many', { most: limits.unreadCount - 1 });
  const said = t('said', { name, text });
  const words = {
    direct: { title: t('direct', { name: place, count, total }), detail: place === name ? text : said },
    mention: { title: t('mention', { name, place }), detail: text },
    thread: { title: t('thread', { place, count, total }), detail: said },
    room: { title: place, detail: t('room', { count, total }) },
  }[why];

  function open(): void {
    if (why === 'mention') openMessage(message);
    else goTo('Conversation', why === 'thread' && threadId ? { conversationId, thread: threadId } : { conversationId });
  }
  return <SummaryRow {...words} icon={icons[why]} flag={urgent ? t('urgent') : undefined} onPress={open} />;
}
