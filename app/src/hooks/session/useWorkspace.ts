import { createContext, use } from 'react';
import type { ApiClient } from '@/api/client';
import type { SyncEngine } from '@/sync/engine';
import type { Workspace } from '@/sync/workspace';

export const WorkspaceContext = createContext<Workspace | null>(null);

function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a signed-in person.');
  return workspace;
}

export const useApi = (): ApiClient => useWorkspace().api;
export const useEngine = (): SyncEngine => useWorkspace().engine;
export const useMyId = (): string => useWorkspace().account.userId;
export const useServerUrl = (): string => useWorkspace().account.serverUrl;
