import type { MyDuty } from '@bpc/protocol';
import { useStore } from 'zustand';
import { useEngine } from '../session/useWorkspace';

/** Null only until the first answer after signing in. */
export function useMyDuty(): MyDuty | null {
  return useStore(useEngine().duty.store);
}
