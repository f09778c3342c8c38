import { create } from 'zustand';
import type { SessionEnd } from '@/api/client';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn';
  /** The server in use or, signed out, the last one. Empty on a phone that has never signed in. */
  serverUrl: string;
  /** Why the server ended the last session, for the sign-in screen to say. */
  endedBecause?: SessionEnd;
}

export const useSession = create<SessionState>(() => ({ phase: 'starting', serverUrl: '' }));
