import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { type Place, placeKey } from '@/sync/drafts';
import { useEngine } from '../session/useWorkspace';

/** The ids of the others who are typing in a conversation or thread. */
export function useTypists(place: Place): string[] {
  const key = placeKey(place);
  return useStore(
    useEngine().typists.store,
    useShallow((typists) => typists.filter((typist) => typist.place === key).map(({ userId }) => userId)),
  );
}
