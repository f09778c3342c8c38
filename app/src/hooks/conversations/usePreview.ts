import { type Conversation, plainText } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { useSenderName } from '../chat/usePersonName';
import { useMessageGist } from '../messaging/useMessageGist';
import { useReferenceLabel } from '../messaging/useReferenceLabel';
import { usePeople } from '../session/usePeople';
import { useMyId } from '../session/useWorkspace';
import { type UnsentText, useUnsentText } from './useUnsentText';

export interface Preview {
  text: string;
  /** Set when the text is mine and the server does not have it. */
  state?: UnsentText['state'];
  /** The thread that the draft on show belongs to. */
  threadId?: string;
  /** A draft waits behind the unread text. */
  hiddenDraft?: boolean;
}

/** The line under a conversation's name. A draft gives way to unread messages, and is left out while it is on screen. */
export function usePreview(id: string, conversation: Conversation | undefined, open: boolean): Preview {
  const { t } = useTranslation('conversations');
  const label = useReferenceLabel();
  const senderOf = useSenderName();
  const gistOf = useMessageGist();
  const people = usePeople();
  const myId = useMyId();
  const unsent = useUnsentText(id);
  const draftGivesWay = conversation && (open || conversation.unreadCount > 0);
  if (unsent && !(unsent.state === 'draft' && draftGivesWay)) {
    const text = plainText(unsent.body, label);
    const { state, threadId } = unsent;
    return { state, threadId, text: state === 'pending' ? t('preview.mine', { text }) : text };
  }
  const latestOf = ({ lastMessage, kind, memberCount, timeline, unreadCount }: Conversation): string => {
    // The latest message would not explain a count that comes from threads alone.
    if (unreadCount > 0 && timeline.unreadCount === 0) return t('preview.replies', { count: unreadCount });
    if (!lastMessage) return t('preview.none');
    const text = gistOf(lastMessage);
    if (lastMessage.deletedAt) return text;
    if (lastMessage.senderId === myId) return t('preview.mine', { text });
    const name = lastMessage.appName
      ? senderOf(lastMessage)
      : people.get(lastMessage.senderId)?.displayName.split(' ')[0];
    return name && (kind === 'room' || memberCount > 2) ? t('preview.theirs', { name, text }) : text;
  };
  return { text: conversation ? latestOf(conversation) : '', hiddenDraft: unsent && !open };
}
