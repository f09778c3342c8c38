import { type Conversation, routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { MessageSummary } from '@/components/chat/MessageSummary';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { usePins } from '@/hooks/chat/usePins';
import { useApi } from '@/hooks/session/useWorkspace';
import { Unanswered } from '../shell/Unanswered';

interface PinnedMessagesProps {
  conversation: Conversation;
  /** Called as one of them is opened. */
  onLeave: () => void;
}

/** A conversation's pinned messages, most recently pinned first. */
export function PinnedMessages({ conversation, onLeave }: PinnedMessagesProps): ReactElement {
  const { t } = useTranslation('chat', { keyPrefix: 'pins' });
  const api = useApi();
  const openMessage = useOpenMessage();
  const request = usePins(conversation.id);
  const { data } = request;
  if (!data) return <Unanswered request={request} />;
  if (data.items.length === 0) return <EmptyState icon="pin-outline" message={t('none')} detail={t('hint')} />;
  const unpin = (id: string): void => void api.call(routes.unpinMessage, { params: { id } }).catch(notifyFailure);
  return (
    <FlatList
      data={data.items}
      renderItem={({ item: message }) => (
        <MessageSummary
          message={message}
          where={message.threadId ? undefined : null}
          onPress={() => {
            onLeave();
            openMessage(message);
          }}
          trailing={
            !conversation.archived && (
              <IconButton
                icon="remove-circle-outline"
                size="md"
                tone="secondary"
                label={t('unpin')}
                onPress={() => unpin(message.id)}
              />
            )
          }
        />
      )}
    />
  );
}
