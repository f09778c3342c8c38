import { useStore } from 'zustand';
import { useEngine } from '../session/useWorkspace';

/** What I have typed to a party on this device, and not sent. */
export function useTextDraft(party: string): string {
  return useStore(useEngine().textDrafts.store, (drafts) => drafts.get(party)?.body ?? '');
}
