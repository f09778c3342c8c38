import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { usePageTitle } from '@/hooks/shell/usePageTitle';

interface ConversationHeaderProps {
  conversation: Conversation;
  onBack?: () => void;
}

/** Names a conversation and leads to its settings. */
export function ConversationHeader({ conversation, onBack }: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation('chat');
  const goTo = useGoTo();
  const title = useConversationTitle()(conversation);
  usePageTitle(title);
  const { id, kind, memberCount, archived } = conversation;
  const onePerson = kind === 'direct' && memberCount <= 2;
  const members = t('members', { count: memberCount });
  const aboutGroup = archived ? t('archivedMembers', { members }) : members;
  const aboutPerson = memberCount === 1 ? t('justYou') : undefined;
  return (
    <Header
      title={title}
      subtitle={onePerson ? aboutPerson : aboutGroup}
      onBack={onBack}
      leading={onePerson && <Avatar name={title} size="md" />}
      actions={
        <IconButton
          icon="information-circle-outline"
          label={t(kind === 'room' ? 'roomSettings' : 'chatSettings')}
          onPress={() => goTo('RoomSettings', { conversationId: id })}
        />
      }
    />
  );
}
