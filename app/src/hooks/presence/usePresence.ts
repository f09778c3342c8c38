import type { Presence } from '@bpc/protocol';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useEngine } from '../session/useWorkspace';

/** A person's presence, live while this is mounted. Undefined until known, and while I am offline. */
export function usePresence(userId: string | undefined): Presence | undefined {
  const { presence } = useEngine();
  useEffect(() => (userId ? presence.watch(userId) : undefined), [presence, userId]);
  return useStore(presence.store, (known) => (userId ? known.get(userId) : undefined));
}
