import type { Reference } from '@bpc/protocol';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { BookState } from '@/sync/conversations/conversationBook';
import { usePeople } from '../session/usePeople';
import { useEngine } from '../session/useWorkspace';

type RoomNames = ReadonlyMap<string, string>;

// One index for each state of the list, however many rows ask for it.
const indexes = new WeakMap<BookState, RoomNames>();

function roomNamesOf(state: BookState): RoomNames {
  const names =
    indexes.get(state) ?? new Map([...state.byId.values()].flatMap(({ id, name }) => (name ? [[id, name]] : [])));
  indexes.set(state, names);
  return names;
}

/** Words a mention or a room link. A room that I am not in keeps its name to itself. */
export function useReferenceLabel(): (reference: Reference) => string {
  const { t } = useTranslation('conversations');
  const people = usePeople();
  const roomNames = useStore(useEngine().conversations.store, useShallow(roomNamesOf));
  return useCallback(
    ({ kind, id }) => {
      if (kind === 'room_mention') return `@${t('reference.everyone')}`;
      if (kind === 'room_link') return `#${roomNames.get(id) ?? t('reference.hiddenRoom')}`;
      return `@${people.get(id)?.displayName ?? t('reference.unknownPerson')}`;
    },
    [t, people, roomNames],
  );
}
