import type { ActivityItem } from '@bpc/protocol';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSummary } from '@/components/chat/MessageSummary';
import { needsMe } from '@/hooks/activity/useActivity';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useMessageGist } from '@/hooks/messaging/useMessageGist';
import { ReminderButtons } from './ReminderButtons';

interface ActivityRowProps {
  item: ActivityItem;
}

const mostEmoji = 3;

/** One mention, thread, reaction or reminder. It opens its message in context. */
export const ActivityRow = memo(function ActivityRow({ item }: ActivityRowProps): ReactElement {
  const { kind, at, message, root } = item;
  const { t } = useTranslation('inbox', { keyPrefix: 'activity' });
  const openMessage = useOpenMessage();
  const gistOf = useMessageGist();
  const conversation = useConversation(message.conversationId);

  // The row is named after whoever reacted last, and shows what that person chose.
  const reactions = kind === 'reaction' ? (message.reactions ?? []) : [];
  const reactorIds = reactions.flatMap(({ userIds }) => userIds).filter((id) => id !== message.senderId);
  const reactorId = reactorIds.at(-1);
  const emoji = reactions.flatMap(({ emoji, userIds }) => (userIds.includes(reactorId ?? '') ? emoji : []));
  const where = (place: string): string => {
    if (kind === 'reply') return t('reply', { place, root: root ? gistOf(root) : '' });
    if (kind !== 'reaction') return t(kind, { place });
    const count = new Set(reactorIds).size - 1;
    return t(count > 0 ? 'reactions' : 'reaction', { place, count, emoji: emoji.slice(-mostEmoji).join(' ') });
  };
  return (
    <MessageSummary
      message={message}
      personId={reactorId}
      at={at}
      where={where}
      unread={needsMe(item, conversation)}
      footer={kind === 'reminder' && <ReminderButtons item={item} />}
      onPress={() => openMessage(message)}
    />
  );
});
