import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationRow } from '@/components/conversations/ConversationRow';
import { usePreview } from '@/hooks/conversations/usePreview';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { listTime } from '@/utils/listTime';

interface ConversationItemProps {
  id: string;
  current: boolean;
  today: number;
  onOpen: (conversationId: string, threadId?: string) => void;
  onMenu: (conversationId: string) => void;
}

/** A row that follows its own conversation, so that a new message redraws that row alone. */
export const ConversationItem = memo(function ConversationItem(props: ConversationItemProps): ReactElement {
  const { id, current, today, onOpen, onMenu } = props;
  const { t } = useTranslation('conversations');
  const conversation = useConversation(id);
  const titleOf = useConversationTitle();
  const preview = usePreview(id, conversation, current);
  return (
    <ConversationRow
      conversation={conversation}
      title={conversation ? titleOf(conversation) : t('list.gone')}
      time={conversation && listTime(conversation.lastActivityAt, today)}
      preview={preview}
      current={current}
      onPress={() => onOpen(id, conversation && preview.threadId)}
      onMenu={conversation && (() => onMenu(id))}
    />
  );
});
