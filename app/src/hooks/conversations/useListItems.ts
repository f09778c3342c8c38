import { badgeCount, type Conversation } from '@bpc/protocol';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { BookState } from '@/sync/conversations/conversationBook';
import { useEngine } from '../session/useWorkspace';
import { byActivity, isUnstarted } from './listOrder';
import { idsWithUnsentText } from './useUnsentText';

export type ListItem = { id: string } & (
  { type: 'conversation' } | { type: 'archiveHeading'; total: number; unread: number }
);

interface ListChoices {
  archiveOpen: boolean;
  unreadOnly: boolean;
  selectedId: string | undefined;
}

const headingId = 'archive';
const idOf = ({ id }: Conversation): string => id;
const favouritesFirst = (a: Conversation, b: Conversation): number =>
  Number(b.favourite) - Number(a.favourite) || byActivity(a, b);

function listedIds({ byId }: BookState, written: Set<string>, choices: ListChoices, keptId?: string): string[] {
  const { archiveOpen, unreadOnly, selectedId } = choices;
  const conversations = [...byId.values()].sort(favouritesFirst);
  if (unreadOnly) return conversations.filter(({ id, unreadCount }) => unreadCount > 0 || id === keptId).map(idOf);

  const active = conversations.filter(({ archived }) => !archived);
  const archived = conversations.filter(({ archived }) => archived).map(idOf);
  const inUse = active.filter(
    (chat) => !isUnstarted(chat) || chat.favourite || chat.id === selectedId || written.has(chat.id),
  );
  const gone = [...written].filter((id) => !byId.has(id));
  const archive = archived.length > 0 ? [headingId, ...(archiveOpen ? archived : [])] : [];
  return [...gone, ...inUse.map(idOf), ...archive];
}

function archiveCounts({ byId }: BookState, open: boolean): { total: number; unread: number } {
  const rooms = [...byId.values()].filter(({ archived }) => archived);
  // Folded away, the heading carries its rooms' counts, so the rows still add up to the tab's badge.
  return { total: rooms.length, unread: open ? 0 : rooms.reduce((sum, room) => sum + badgeCount(room), 0) };
}

/** The open conversation, if it was unread: reading it must not pull its row from under the pointer. */
function useKeptId({ selectedId = '', unreadOnly }: ListChoices): string | undefined {
  const [keptId, setKeptId] = useState<string>();
  const id = useStore(useEngine().conversations.store, ({ byId }) => {
    const selected = byId.get(selectedId);
    return unreadOnly && selected && (selected.unreadCount > 0 || selectedId === keptId) ? selectedId : undefined;
  });
  if (id !== keptId) setKeptId(id);
  return id;
}

/** The rows of the Messages list, or undefined until there is a list to show. It changes only when rows come, go or move. */
export function useListItems(choices: ListChoices): ListItem[] | undefined {
  const engine = useEngine();
  const { store } = engine.conversations;
  const keptId = useKeptId(choices);
  const readIds = useShallow(() => listedIds(store.getState(), idsWithUnsentText(engine), choices, keptId));
  useStore(engine.outbox.records.store, readIds);
  useStore(engine.drafts.records.store, readIds);
  const ids = useStore(store, readIds);
  const loaded = useStore(store, (state) => state.loaded);
  const counts = useStore(
    store,
    useShallow((state) => archiveCounts(state, choices.archiveOpen)),
  );
  const items = useMemo(
    () =>
      ids.map((id): ListItem =>
        id === headingId ? { type: 'archiveHeading', id, ...counts } : { type: 'conversation', id },
      ),
    [ids, counts],
  );
  return loaded ? items : undefined;
}
