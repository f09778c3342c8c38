import { noteField } from '@bpc/protocol';
import { useStore } from 'zustand';
import { notifyFailure } from '@/api/describeFailure';
import { useEngine } from '../session/useWorkspace';

interface CallNote {
  text: string;
  waiting: boolean;
  /** Why the server cannot take it as it is. */
  error?: string;
  type: (text: string) => void;
}

/** My note on a call: what I am typing, or else what is saved. */
export function useCallNote(callId: string, saved: string): CallNote {
  const { callNotes } = useEngine();
  const unsaved = useStore(callNotes.records.store, (notes) => notes.get(callId));
  const text = unsaved?.text ?? saved;
  return {
    text,
    waiting: unsaved !== undefined,
    error: noteField.safeParse(text).error?.issues[0]?.message,
    type: (typed) => void callNotes.type(callId, typed, saved).catch(notifyFailure),
  };
}
