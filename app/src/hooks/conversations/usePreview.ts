import { type Conversation } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { useSenderName } from '../chat/usePersonName';
import { useExcerpt } from '../messaging/useExcerpt';
import { useMessageGist } from '../messaging/useMessageGist';
import { usePeople } from '../session/usePeople';
import { useMyId } from '../session/useWorkspace';
import { type UnsentText, useUnsentText } from './useUnsentText';

export interface Preview {
  /** Who said it, as in "You:". */
  lead?: string;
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
  const excerptOf = useExcerpt();
  const senderOf = useSenderName();
  const gistOf = useMessageGist();
  const people = usePeople();
  const myId = useMyId();
  const unsent = useUnsentText(id);
  const draftGivesWay = conversation && (open || conversation.unreadCount > 0);
  if (unsent && !(unsent.state === 'draft' && draftGivesWay)) {
    const text = excerptOf(unsent.body);
    const { state, threadId } = unsent;
    return { state, threadId, text, lead: state === 'pending' ? t('preview.mine') : undefined };
  }
  const latestOf = ({ lastMessage, kind, memberCount, timeline, unreadCount }: Conversation): Preview => {
    // The latest message would not explain a count that comes from threads alone.
    if (unreadCount > 0 && timeline.unreadCount === 0) return { text: t('preview.replies', { count: unreadCount }) };
    if (!lastMessage) return { text: t('preview.none') };
    const text = gistOf(lastMessage);
    if (lastMessage.deletedAt) return { text };
    if (lastMessage.senderId === myId) return { lead: t('preview.mine'), text };
    const name = lastMessage.appName
      ? senderOf(lastMessage)
      : people.get(lastMessage.senderId)?.displayName.split(' ')[0];
    return name && (kind === 'room' || memberCount > 2) ? { lead: t('preview.theirs', { name }), text } : { text };
  };
  return { ...(conversation ? latestOf(conversation) : { text: '' }), hiddenDraft: unsent && !open };
}
