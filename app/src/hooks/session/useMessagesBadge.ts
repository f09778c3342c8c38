import { badgeCount } from '@bpc/protocol';
import { useStore } from 'zustand';
import { useEngine } from './useWorkspace';

export function useMessagesBadge(): number {
  return useStore(useEngine().conversations.store, ({ byId }) =>
    [...byId.values()].reduce((sum, conversation) => sum + badgeCount(conversation), 0),
  );
}
