import type { SeenTask } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { fullTime } from '@/utils/listTime';

interface TaskLinksProps {
  task: SeenTask;
}

/** Where a task came from, and who sees it. */
export function TaskLinks({
  task: { creatorId, createdAt, conversationId, source, contact },
}: TaskLinksProps): ReactElement {
  const { t } = useTranslation('tasks', { keyPrefix: 'detail' });
  const goTo = useGoTo();
  const openMessage = useOpenMessage();
  const nameOf = usePersonName();
  const titleOf = useConversationTitle();
  const conversation = useConversation(conversationId ?? '');
  return (
    <Section title={t('about')}>
      <SettingRow
        icon="person-outline"
        label={t('creator', { name: nameOf(creatorId) })}
        detail={fullTime(createdAt)}
      />
      {!conversationId && <SettingRow icon="lock-closed-outline" label={t('private')} />}
      {conversation && (
        <SettingRow
          chevron
          icon="people-outline"
          label={titleOf(conversation)}
          detail={t('conversation')}
          onPress={() => goTo('Conversation', { conversationId: conversation.id })}
        />
      )}
      {source && (
        <SettingRow chevron icon="chatbubble-outline" label={t('source')} onPress={() => openMessage(source)} />
      )}
      {contact && (
        <SettingRow
          chevron
          icon="business-outline"
          label={contact.name}
          detail={t('contact')}
          onPress={() => goTo('Contact', { contactId: contact.id })}
        />
      )}
    </Section>
  );
}
