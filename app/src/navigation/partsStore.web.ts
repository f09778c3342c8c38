import { create } from 'zustand';
import type { PartsState } from './partsStore';

export const useParts = create<PartsState>(() => ({}));

/** Gets the rest of the app's code, from the service worker if that has it. */
export function fetchParts(): void {
  if (useParts.getState().parts) return;
  useParts.setState({ failed: false });
  import('./onDemandParts').then(
    (parts) => useParts.setState({ parts }),
    () => useParts.setState({ failed: true }),
  );
}

addEventListener('online', fetchParts);
