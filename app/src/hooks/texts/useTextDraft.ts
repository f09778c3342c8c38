import { useIsMutating } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useEngine } from '../session/useWorkspace';

interface DraftState {
  body: string;
  sending: boolean;
  /** Send was pressed, and did not get it through. */
  unsent: boolean;
}

export const sendingKey = (party: string): string[] => ['sending text', party];

/** What I have typed to a party on this device, until the server has it. */
export function useTextDraft(party: string): DraftState {
  const draft = useStore(useEngine().textDrafts.store, (drafts) => drafts.get(party));
  const sending = useIsMutating({ mutationKey: sendingKey(party) }) > 0;
  return { body: draft?.body ?? '', sending, unsent: Boolean(draft?.tried) && !sending };
}
