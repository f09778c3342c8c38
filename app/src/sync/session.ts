import type { Tokens } from '@bpc/protocol';
import { isInFront, onFrontChange, onNetworkChange } from '@/device/activity';
import { openShelf } from '@/device/fileShelf';
import { servingOrigin } from '@/device/servingOrigin';
import { storage } from '@/device/storage';
import { tabs } from '@/device/tabs';
import { tokenVault } from '@/device/tokenVault';
import { liftLock, restoreLock } from '@/stores/lockStore';
import { useSession } from '@/stores/sessionStore';
import { SessionKeeper } from './sessionKeeper';
import { clearTraces } from './traces';

/** This device's session, on its real storage. */
export const session = new SessionKeeper({ storage, openShelf, tabs, vault: tokenVault }, clearTraces);

session.store.subscribe(({ workspace, serverUrl, endedBecause }) => {
  const phase = workspace ? 'signedIn' : workspace === null ? 'signedOut' : 'starting';
  if (phase === 'signedOut') liftLock();
  useSession.setState({ phase, serverUrl: servingOrigin ?? serverUrl ?? '', endedBecause });
});

onNetworkChange(() => session.store.getState().workspace?.engine.link.reconnect());
onFrontChange(() => {
  const engine = session.store.getState().workspace?.engine;
  if (!isInFront()) void Promise.all([engine?.cache.flush(), engine?.drafts.flush()]);
  else if (engine?.link.store.getState().status === 'offline') engine.link.reconnect();
  else void engine?.check();
});

export const restoreSession = (): Promise<void> => restoreLock().then(() => session.restore());
export const beginSession = (serverUrl: string, tokens: Tokens): Promise<void> => session.begin(serverUrl, tokens);
export const signOut = (): Promise<void> => session.signOut();
