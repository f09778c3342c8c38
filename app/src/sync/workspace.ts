import type { Tokens } from '@bpc/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { ApiClient, type SessionEnd, type TokenVault } from '@/api/client';
import { Transport } from '@/api/transport';
import type { FileShelf } from '@/utils/fileShelf';
import { clearAll, type KeyValueStore, scoped } from '@/utils/keyValueStore';
import { placeOf } from '@/utils/storagePlaces';
import type { Tabs } from '@/utils/tabs';
import { SyncEngine } from './engine';
import { openQueries } from './queries';

export interface Account {
  serverUrl: string;
  userId: string;
}

export interface DeviceParts {
  storage: KeyValueStore;
  openShelf: (userId: string) => FileShelf;
  vault: TokenVault;
  tabs: Tabs;
}

/** Everything that belongs to one signed-in person. */
export interface Workspace {
  account: Account;
  api: ApiClient;
  engine: SyncEngine;
  queries: QueryClient;
  /** `wipe` removes all of the person's data. Without it, their outbox, drafts and files wait for their next sign-in. */
  close(wipe: boolean): Promise<void>;
}

export async function openWorkspace(
  account: Account,
  { storage: deviceStorage, openShelf, vault, tabs }: DeviceParts,
  onSessionEnd: (reason: SessionEnd) => void,
  tokens?: Tokens,
): Promise<Workspace> {
  const { serverUrl, userId } = account;
  const place = scoped(deviceStorage, `${placeOf(userId)}/${encodeURIComponent(serverUrl)}`);
  let closed = false;
  const storage: KeyValueStore = {
    ...place,
    // A late write would put data back on a device that has just been wiped.
    set: (key, value) => (closed ? Promise.reject(new Error('You are signed out.')) : place.set(key, value)),
  };
  const api = new ApiClient({ transport: new Transport(serverUrl), vault, tabs, userId, onSessionEnd });
  if (tokens) await api.adopt(tokens);
  const shelf = openShelf(userId);
  const engine = new SyncEngine({ api, userId, storage, shelf, tabs });
  const queries = await openQueries(engine);
  await engine.start();
  return {
    account,
    api,
    engine,
    queries,
    async close(wipe) {
      api.close();
      await engine.stop();
      closed = true;
      queries.clear();
      await clearAll(wipe ? storage : engine.cache.store);
      if (wipe) await engine.uploads.wipe();
    },
  };
}
