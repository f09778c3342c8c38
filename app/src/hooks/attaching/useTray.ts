import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Place } from '@/sync/drafts';
import type { KeptFile } from '@/sync/files/keptFile';
import { useEngine } from '../session/useWorkspace';

/** The files that are attached in a place. */
export function useTray(place: Place): KeptFile[] {
  const { trays } = useEngine();
  return useStore(
    trays.records.store,
    useShallow(() => trays.at(place)),
  );
}
