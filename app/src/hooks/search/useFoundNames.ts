import { type ConversationInfo, isGone, type Person } from '@bpc/protocol';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { nameSearch } from '@/utils/nameSearch';
import { byActivity, partnerOf } from '../conversations/listOrder';
import { useConversationTitle } from '../messaging/useConversationTitle';
import { useDirectory } from '../rooms/useDirectory';
import { usePeople } from '../session/usePeople';
import { useEngine, useMyId } from '../session/useWorkspace';

/** A person, or a room or group. Without a conversation, it is a person that I have no chat with. */
export type FoundName = { id: string; title: string; conversationId?: string } & (
  { type: 'person'; person: Person } | { type: 'room'; room: ConversationInfo; joined: boolean }
);

/** The people and the rooms whose names match, best first. Open rooms count even if I am not in them. */
export function useFoundNames(name: string): Record<'people' | 'rooms', FoundName[]> {
  const conversations = useStore(useEngine().conversations.store, ({ byId }) => byId);
  const people = usePeople();
  const myId = useMyId();
  const titleOf = useConversationTitle();
  const openRooms = useDirectory('').rooms;
  const search = useMemo(() => {
    const mine = [...conversations.values()].sort((a, b) => +a.archived - +b.archived || byActivity(a, b));
    const chats = new Map(mine.flatMap((chat) => partnerOf(chat, myId).map((id) => [id, chat.id] as const)));
    const rooms = [
      ...mine.filter((conversation) => partnerOf(conversation, myId).length === 0),
      ...(openRooms ?? []).filter(({ id }) => !conversations.has(id)),
    ];
    const names = [
      ...[...people.values()]
        .filter((person) => !isGone(person) || chats.has(person.id))
        .map((person): FoundName => {
          const { id, displayName } = person;
          return { type: 'person', id, title: displayName, conversationId: chats.get(id), person };
        }),
      ...rooms.map((room): FoundName => {
        const { id } = room;
        return { type: 'room', id, title: titleOf(room), conversationId: id, room, joined: conversations.has(id) };
      }),
    ];
    return nameSearch(names, ({ title }) => title);
  }, [conversations, people, myId, openRooms, titleOf]);
  return useMemo(() => {
    const found = name ? search(name) : [];
    return {
      people: found.filter(({ type }) => type === 'person'),
      rooms: found.filter(({ type }) => type === 'room'),
    };
  }, [search, name]);
}
