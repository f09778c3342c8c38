import type { ConversationInfo } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { Avatar } from '../common/Avatar';

interface ConversationAvatarProps {
  /** Undefined for one that I am no longer in. */
  conversation: ConversationInfo | undefined;
  title: string;
  size?: 'lg' | 'xl';
}

/** Initials for a chat with one person, and an icon for a group or a room. */
export function ConversationAvatar({ conversation, title, size }: ConversationAvatarProps): ReactElement {
  const shared = { name: title, size };
  if (!conversation) return <Avatar {...shared} kind="room" icon="lock-closed-outline" />;
  const { kind, archived, memberCount } = conversation;
  if (kind === 'room') return <Avatar {...shared} kind="room" icon={archived ? 'archive-outline' : undefined} />;
  return <Avatar {...shared} icon={memberCount > 2 ? 'chatbubbles-outline' : undefined} />;
}
