import { type Conversation, mayPostInRoom } from '@bpc/protocol';
import { useConversations } from '../messaging/useConversations';

export function takesPostsFrom(room: Conversation, userId: string): boolean {
  return room.kind === 'room' && !room.archived && mayPostInRoom(room, userId);
}

/** The rooms of some links, each once, with its first link. */
export function useLinkedRooms<Link extends { conversationId: string }>(
  links: Link[] = [],
): { room: Conversation; link: Link }[] {
  return useConversations().flatMap((room) => {
    const link = links.find(({ conversationId }) => conversationId === room.id);
    return link ? { room, link } : [];
  });
}
