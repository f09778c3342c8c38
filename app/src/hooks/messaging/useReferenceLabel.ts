import type { Reference } from '@bpc/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { BookState, ConversationBook } from '@/sync/conversations/conversationBook';
import { usePeople } from '../session/usePeople';
import { useEngine } from '../session/useWorkspace';

type RoomNames = ReadonlyMap<string, string>;

// One index, however many rows ask for it, and the same one for as long as the names stay the same.
const indexes = new WeakMap<ConversationBook, { state: BookState; names: RoomNames }>();

function roomNamesOf(book: ConversationBook, state: BookState): RoomNames {
  const known = indexes.get(book);
  if (known?.state === state) return known.names;
  const fresh = new Map([...state.byId.values()].flatMap(({ id, name }) => (name ? [[id, name]] : [])));
  const names = known && shallow(known.names, fresh) ? known.names : fresh;
  indexes.set(book, { state, names });
  return names;
}

/** Words a mention or a room link. A room that I am not in keeps its name to itself. */
export function useReferenceLabel(): (reference: Reference) => string {
  const { t } = useTranslation('conversations');
  const people = usePeople();
  const { conversations } = useEngine();
  const roomNames = useStore(conversations.store, (state) => roomNamesOf(conversations, state));
  return useCallback(
    ({ kind, id }) => {
      if (kind === 'room_mention') return `@${t('reference.everyone')}`;
      if (kind === 'room_link') return `#${roomNames.get(id) ?? t('reference.hiddenRoom')}`;
      return `@${people.get(id)?.displayName ?? t('reference.unknownPerson')}`;
    },
    [t, people, roomNames],
  );
}
