import type { ConversationInfo } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useChatPartner } from '@/hooks/messaging/useChatPartner';
import { Avatar } from '../common/Avatar';
import type { IconName } from '../common/Icon';
import { PersonAvatar } from '../people/PersonAvatar';

interface ConversationAvatarProps {
  /** Undefined for one that I am no longer in. */
  conversation: ConversationInfo | undefined;
  title: string;
  size?: 'sm' | 'md' | 'lg' | 'xl';
}

function roomIcon({ archived, announcement, open }: ConversationInfo): IconName {
  if (archived) return 'archive-outline';
  if (announcement) return 'megaphone-outline';
  return open ? 'globe-outline' : 'people-outline';
}

/** Initials and presence for a chat with one person, and an icon for a group or for each kind of room. */
export function ConversationAvatar({ conversation, title, size }: ConversationAvatarProps): ReactElement {
  const partnerId = useChatPartner(conversation);
  const shared = { name: title, size };
  if (!conversation) return <Avatar {...shared} kind="room" icon="lock-closed-outline" />;
  if (conversation.kind === 'room') return <Avatar {...shared} kind="room" icon={roomIcon(conversation)} />;
  if (!partnerId) return <Avatar {...shared} icon="chatbubbles-outline" />;
  return <PersonAvatar {...shared} userId={partnerId} />;
}
