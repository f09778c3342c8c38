import { useStore } from 'zustand';
import { useEngine } from './useWorkspace';

/** How many messages and changes signing out would lose. */
export function useUnsentCount(): number {
  const { outbox, callNotes, textDrafts } = useEngine();
  const entries = useStore(outbox.records.store, ({ size }) => size);
  const texts = useStore(textDrafts.store, (drafts) => [...drafts.values()].filter(({ tried }) => tried).length);
  return entries + texts + useStore(callNotes.records.store, ({ size }) => size);
}
