import { type Conversation, plainText } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { useReferenceLabel } from '../messaging/useReferenceLabel';
import { usePeople } from '../session/usePeople';
import { useMyId } from '../session/useWorkspace';
import { type UnsentText, useUnsentText } from './useUnsentText';

export interface Preview {
  text: string;
  /** Set when the text is mine and the server does not have it. */
  state?: UnsentText['state'];
}

/** The line under a conversation's name. A draft gives way to unread messages, and is left out while it is on screen. */
export function usePreview(id: string, conversation: Conversation | undefined, open: boolean): Preview {
  const { t } = useTranslation('conversations');
  const label = useReferenceLabel();
  const people = usePeople();
  const myId = useMyId();
  const unsent = useUnsentText(id);
  const draftGivesWay = conversation && (open || conversation.unreadCount > 0);
  if (unsent && !(unsent.state === 'draft' && draftGivesWay)) {
    const text = plainText(unsent.body, label);
    return { state: unsent.state, text: unsent.state === 'pending' ? t('preview.mine', { text }) : text };
  }
  if (!conversation) return { text: '' };
  const { lastMessage, kind, memberCount } = conversation;
  if (!lastMessage) return { text: t('preview.none') };
  if (lastMessage.deletedAt) return { text: t('preview.deleted') };
  const text = plainText(lastMessage.body, label);
  if (lastMessage.senderId === myId) return { text: t('preview.mine', { text }) };
  const name = people.get(lastMessage.senderId)?.displayName.split(' ')[0];
  return { text: name && (kind === 'room' || memberCount > 2) ? t('preview.theirs', { name, text }) : text };
}
