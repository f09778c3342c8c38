import { badgeCount, type Conversation, type Person } from '@bpc/protocol';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useConversationTitle } from '../messaging/useConversationTitle';
import { usePeople } from '../session/usePeople';
import { useEngine, useMyId } from '../session/useWorkspace';
import { useNameSearch } from './useNameSearch';
import { usePeopleSearch } from './usePeopleSearch';
import { useIdsWithUnsentText } from './useUnsentText';

export type ListItem = { id: string } & (
  | { type: 'conversation' }
  | { type: 'archiveHeading'; total: number; unread: number }
  | { type: 'heading'; id: 'people' | 'archive' }
  | { type: 'person'; person: Person }
);

const rowOf = ({ id }: { id: string }): ListItem => ({ type: 'conversation', id });

function byActivity(a: Conversation, b: Conversation): number {
  return Date.parse(b.lastActivityAt) - Date.parse(a.lastActivityAt) || (a.id < b.id ? -1 : 1);
}

/** The person of a one-to-one chat, or myself for the chat that holds only me. */
function partnerOf({ memberIds }: Conversation, myId: string): string[] {
  if (memberIds.length === 1) return memberIds;
  return memberIds.length === 2 ? memberIds.filter((id) => id !== myId) : [];
}

function under(heading: 'people' | 'archive', rows: ListItem[]): ListItem[] {
  return rows.length > 0 ? [{ type: 'heading', id: heading }, ...rows] : [];
}

function archiveOf(rooms: Conversation[], open: boolean): ListItem[] {
  if (rooms.length === 0) return [];
  // Folded away, the heading carries its rooms' counts, so the rows still add up to the tab's badge.
  const unread = open ? 0 : rooms.reduce((sum, room) => sum + badgeCount(room), 0);
  return [{ type: 'archiveHeading', id: 'archive', total: rooms.length, unread }, ...(open ? rooms.map(rowOf) : [])];
}

/** The rows of the Messages list, or undefined until there is a list to show. */
export function useListItems(query: string, archiveOpen: boolean): ListItem[] | undefined {
  const { byId, loaded } = useStore(useEngine().conversations.store);
  const people = usePeople();
  const myId = useMyId();
  const unsentIds = useIdsWithUnsentText();
  const conversations = useMemo(() => [...byId.values()].sort(byActivity), [byId]);
  const everyone = useMemo(() => [...people.values()], [people]);
  const matches = useNameSearch(conversations, useConversationTitle(), query);
  const peopleMatches = usePeopleSearch(everyone, query);
  if (!loaded) return undefined;

  const active = matches.filter(({ archived }) => !archived).map(rowOf);
  const archived = matches.filter(({ archived }) => archived);
  if (!query.trim()) {
    const gone = [...new Set(unsentIds.flat())].filter((id) => !byId.has(id)).map((id) => rowOf({ id }));
    return [...gone, ...active, ...archiveOf(archived, archiveOpen)];
  }
  const partners = new Set(conversations.flatMap((conversation) => partnerOf(conversation, myId)));
  const others = peopleMatches
    .filter(({ id }) => !partners.has(id))
    .map((person): ListItem => ({ type: 'person', id: person.id, person }));
  return [...active, ...under('people', others), ...under('archive', archived.map(rowOf))];
}
