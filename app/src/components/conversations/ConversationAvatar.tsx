import type { ConversationInfo } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useMyId } from '@/hooks/session/useWorkspace';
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
  const myId = useMyId();
  const shared = { name: title, size };
  if (!conversation) return <Avatar {...shared} kind="room" icon="lock-closed-outline" />;
  const { kind, memberCount, memberIds } = conversation;
  if (kind === 'room') return <Avatar {...shared} kind="room" icon={roomIcon(conversation)} />;
  if (memberCount > 2) return <Avatar {...shared} icon="chatbubbles-outline" />;
  return <PersonAvatar {...shared} userId={memberIds.find((id) => id !== myId) ?? myId} />;
}
