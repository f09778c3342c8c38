import { useStore } from 'zustand';
import { useEngine } from './useWorkspace';

/** How many messages and changes signing out would lose. */
export function useUnsentCount(): number {
  return useStore(useEngine().outbox.records.store, (entries) => entries.size);
}
