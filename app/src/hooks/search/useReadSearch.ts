import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSearchStore } from '@/stores/searchStore';
import { localTimeZone } from '@/utils/places';
import { usePeople } from '../session/usePeople';
import { useEngine, useMyId } from '../session/useWorkspace';
import { type ReadSearch, readSearch } from './readSearch';

/** The present search, with its names and days worked out on this device. */
export function useReadSearch(): ReadSearch {
  const { text, filters } = useSearchStore();
  const conversations = useStore(useEngine().conversations.store, ({ byId }) => byId);
  const people = usePeople();
  const myId = useMyId();
  return useMemo(
    () =>
      readSearch(text, filters, {
        myId,
        now: new Date(),
        timeZone: localTimeZone(),
        people: [...people.values()],
        conversations: [...conversations.values()],
      }),
    [text, filters, myId, people, conversations],
  );
}
