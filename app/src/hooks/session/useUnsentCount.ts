import { useStore } from 'zustand';
import { useEngine } from './useWorkspace';

/** How many messages and changes signing out would lose. */
export function useUnsentCount(): number {
  const { outbox, callNotes } = useEngine();
  const entries = useStore(outbox.records.store, ({ size }) => size);
  return entries + useStore(callNotes.records.store, ({ size }) => size);
}
