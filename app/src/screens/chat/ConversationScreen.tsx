import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/config/screens';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { useLayout } from '@/hooks/shell/useLayout';
import { ConversationPanes } from '@/views/chat/ConversationPanes';
import { MissingConversation } from '@/views/chat/MissingConversation';

/** One conversation. On a wide screen the list stands beside it, so it needs no Back button. */
export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId, thread, message } = route.params;
  const conversation = useConversation(conversationId);
  const goBack = useGoBack();
  const onBack = useLayout().wide ? undefined : goBack;
  return (
    <Page key={conversationId}>
      {conversation ? (
        <ConversationPanes conversation={conversation} threadId={thread} messageId={message} onBack={onBack} />
      ) : (
        <MissingConversation conversationId={conversationId} onBack={onBack} />
      )}
    </Page>
  );
}
