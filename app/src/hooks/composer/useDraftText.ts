import { useStore } from 'zustand';
import { type Place, placeKey } from '@/sync/drafts';
import { useEngine } from '../session/useWorkspace';

export function useDraftText(place: Place): string {
  return useStore(useEngine().drafts.records.store, (drafts) => drafts.get(placeKey(place))?.body ?? '');
}
