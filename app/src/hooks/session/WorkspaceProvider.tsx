import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { session } from '@/sync/session';
import { WorkspaceContext } from './useWorkspace';

interface WorkspaceProviderProps {
  children: ReactNode;
}

/** Hands the signed-in person's data to the screens below it, and shows nothing while nobody is signed in. */
export function WorkspaceProvider({ children }: WorkspaceProviderProps): ReactElement | null {
  const workspace = useStore(session.store, (state) => state.workspace);
  if (!workspace) return null;
  return (
    <WorkspaceContext key={workspace.account.userId} value={workspace}>
      <QueryClientProvider client={workspace.queries}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
