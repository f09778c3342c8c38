import type { Tokens } from '@bpc/protocol';
import { isInFront, onFrontChange, onNetworkChange } from '@/device/activity';
import { openShelf } from '@/device/fileShelf';
import { notifier } from '@/device/notifications/notifier';
import { pushAddress } from '@/device/notifications/pushAddress';
import { servingOrigin } from '@/device/servingOrigin';
import { storage } from '@/device/storage';
import { tabs } from '@/device/tabs';
import { tokenVault } from '@/device/tokenVault';
import { useAlertState } from '@/stores/alertStore';
import { useSession } from '@/stores/sessionStore';
import { SessionKeeper } from './sessionKeeper';

/** This device's session, on its real storage. */
export const session = new SessionKeeper({ storage, openShelf, tabs, vault: tokenVault });

session.store.subscribe(({ workspace, serverUrl, endedBecause }) => {
  const phase = workspace ? 'signedIn' : workspace === null ? 'signedOut' : 'starting';
  useSession.setState({ phase, serverUrl: servingOrigin ?? serverUrl ?? '', endedBecause });
});

// However a session ends, its alerts go with it.
session.store.subscribe(({ workspace }, before) => {
  if (workspace || !before.workspace) return;
  useAlertState.setState({ push: 'off', conversing: false, badge: 0 });
  notifier.setBadge(0);
  void Promise.allSettled([notifier.dismiss(() => true), pushAddress.release()]);
});

onNetworkChange(() => session.store.getState().workspace?.engine.link.reconnect());
onFrontChange(() => {
  const engine = session.store.getState().workspace?.engine;
  if (!isInFront()) void Promise.all([engine?.cache.flush(), engine?.drafts.flush()]);
  else if (engine?.link.store.getState().status === 'offline') engine.link.reconnect();
  else void engine?.check();
});

export const restoreSession = (): Promise<void> => session.restore();
export const beginSession = (serverUrl: string, tokens: Tokens): Promise<void> => session.begin(serverUrl, tokens);
export const signOut = (): Promise<void> => session.signOut();
