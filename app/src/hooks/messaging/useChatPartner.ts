import type { ConversationInfo } from '@bpc/protocol';
import { useMyId } from '../session/useWorkspace';

/** The one person that a chat is with, who is me in my own notes. A room or a group has none. */
export function useChatPartner(conversation: ConversationInfo | undefined): string | undefined {
  const myId = useMyId();
  if (conversation?.kind !== 'direct' || conversation.memberCount > 2) return undefined;
  return conversation.memberIds.find((id) => id !== myId) ?? myId;
}
