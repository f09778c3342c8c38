import { useStore } from 'zustand';
import { useEngine } from './useWorkspace';

export function useOffline(): boolean {
  return useStore(useEngine().link.store, ({ status }) => status === 'offline');
}
