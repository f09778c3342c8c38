import { badgeCount, type Conversation } from '@bpc/protocol';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useEngine } from '../session/useWorkspace';
import { byActivity, isUnstarted } from './listOrder';
import { useIdsWithUnsentText } from './useUnsentText';

export type ListItem = { id: string } & (
  { type: 'conversation' } | { type: 'archiveHeading'; total: number; unread: number }
);

interface ListChoices {
  archiveOpen: boolean;
  unreadOnly: boolean;
  selectedId: string | undefined;
}

const favouritesFirst = (a: Conversation, b: Conversation): number =>
  Number(b.favourite) - Number(a.favourite) || byActivity(a, b);

const rowOf = ({ id }: { id: string }): ListItem => ({ type: 'conversation', id });

function archiveOf(rooms: Conversation[], open: boolean): ListItem[] {
  if (rooms.length === 0) return [];
  // Folded away, the heading carries its rooms' counts, so the rows still add up to the tab's badge.
  const unread = open ? 0 : rooms.reduce((sum, room) => sum + badgeCount(room), 0);
  return [{ type: 'archiveHeading', id: 'archive', total: rooms.length, unread }, ...(open ? rooms.map(rowOf) : [])];
}

/** The open conversation, if it was unread: reading it must not pull its row from under the pointer. */
function useKeptId(selected: Conversation | undefined, unreadOnly: boolean): string | undefined {
  const [keptId, setKeptId] = useState<string>();
  const keeps = unreadOnly && selected && (selected.unreadCount > 0 || selected.id === keptId);
  const id = keeps ? selected.id : undefined;
  if (id !== keptId) setKeptId(id);
  return id;
}

/** The rows of the Messages list, or undefined until there is a list to show. */
export function useListItems({ archiveOpen, unreadOnly, selectedId }: ListChoices): ListItem[] | undefined {
  const { byId, loaded } = useStore(useEngine().conversations.store);
  const unsentIds = useIdsWithUnsentText();
  const conversations = useMemo(() => [...byId.values()].sort(favouritesFirst), [byId]);
  const keptId = useKeptId(byId.get(selectedId ?? ''), unreadOnly);
  if (!loaded) return undefined;
  if (unreadOnly) return conversations.filter(({ id, unreadCount }) => unreadCount > 0 || id === keptId).map(rowOf);

  const active = conversations.filter(({ archived }) => !archived);
  const archived = conversations.filter(({ archived }) => archived);
  const written = new Set(unsentIds.flat());
  const inUse = active.filter(
    (chat) => !isUnstarted(chat) || chat.favourite || chat.id === selectedId || written.has(chat.id),
  );
  const gone = [...written].filter((id) => !byId.has(id)).map((id) => rowOf({ id }));
  return [...gone, ...inUse.map(rowOf), ...archiveOf(archived, archiveOpen)];
}
