import { routes, type Tokens } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import { claimsOf, type SessionEnd } from '@/api/client';
import { isRefusedAs } from '@/api/failure';
import { Transport } from '@/api/transport';
import { goesWith, lastingKeys } from '@/utils/storagePlaces';
import { type Account, type DeviceParts, openWorkspace, type Workspace } from './workspace';

export interface SessionState {
  /** Undefined until the device's storage has been read. */
  workspace?: Workspace | null;
  serverUrl?: string;
  endedBecause?: SessionEnd;
}

interface SavedSession {
  serverUrl: string;
  userId?: string;
  /** The server has yet to hear of the sign-out, or to take back a browser's cookie. */
  owesSignOut?: boolean;
  /** The person whose wipe has begun. If the app stops halfway, its next start finishes it. */
  owesWipe?: string;
  /** The person whose session expired. Their unsent work waits, unless they turn out to have been deactivated. */
  waitsFor?: string;
}

const key = lastingKeys.session;
const topic = 'session';

/** Who is signed in on this device, across restarts and tabs. */
export class SessionKeeper {
  readonly store = createStore<SessionState>(() => ({}));
  private turn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly device: DeviceParts,
    /** Clears what a session leaves outside the device's storage. */
    private readonly clearTraces?: (wipe: boolean) => Promise<void>,
  ) {
    device.tabs.listen<{ wipe: boolean }>(topic, ({ wipe }) => void this.inTurn(() => this.follow(wipe)));
  }

  restore(): Promise<void> {
    return this.inTurn(() => this.follow(false));
  }

  begin(serverUrl: string, tokens: Tokens): Promise<void> {
    return this.inTurn(async () => {
      const account = { serverUrl, userId: claimsOf(tokens.accessToken).sub };
      await this.closeWorkspace(false);
      await this.device.storage.set(key, account);
      await this.open(account, tokens);
      this.device.tabs.announce(topic, { wipe: false });
    });
  }

  /** Wipes the device at once, with or without a connection. */
  signOut(): Promise<void> {
    return this.inTurn(() => this.end(undefined));
  }

  /** Resolves once the last session's requests are over. A late one would take a browser's next cookie with it. */
  settled(): Promise<unknown> {
    return this.turn;
  }

  private async end(endedBecause: SessionEnd | undefined): Promise<void> {
    const { storage, vault, tabs } = this.device;
    const account = this.store.getState().workspace?.account;
    if (!account) return;
    const { serverUrl, userId } = account;
    const wipe = endedBecause !== 'expired';
    // Another tab may have signed someone else in already.
    const isCurrent = (await storage.get<SavedSession>(key))?.userId === userId;
    if (isCurrent) {
      const debts = wipe ? { owesSignOut: true, owesWipe: userId } : { waitsFor: userId };
      await storage.set(key, { serverUrl, ...debts });
      if (endedBecause === 'revoked') await vault.write(undefined);
      tabs.announce(topic, { wipe });
    }
    this.store.setState({ endedBecause });
    await this.closeWorkspace(wipe);
    if (isCurrent && wipe) await this.settleDebts();
  }

  /** Makes this tab agree with what the device has stored. */
  private async follow(wipe: boolean): Promise<void> {
    const saved = await this.device.storage.get<SavedSession>(key);
    const current = this.store.getState().workspace;
    if (current && current.account.userId === saved?.userId) return;
    if (current) await this.closeWorkspace(wipe);
    if (saved?.userId) return this.open({ serverUrl: saved.serverUrl, userId: saved.userId });
    this.store.setState({ workspace: null, serverUrl: saved?.serverUrl });
    if (!current) await this.settleDebts();
  }

  private async open(account: Account, tokens?: Tokens): Promise<void> {
    const onEnd = (reason: SessionEnd): void => void this.inTurn(() => this.end(reason));
    const workspace = await openWorkspace(account, this.device, onEnd, tokens);
    this.store.setState({ workspace, serverUrl: account.serverUrl, endedBecause: undefined });
  }

  private async closeWorkspace(wipe: boolean): Promise<void> {
    const { workspace } = this.store.getState();
    if (!workspace) return;
    this.store.setState({ workspace: null });
    await workspace.close(wipe).finally(() => this.clearTraces?.(wipe));
  }

  /** Does what is still owed for the last session, and asks whether one that expired has since been revoked. */
  private async settleDebts(): Promise<void> {
    const { storage, vault } = this.device;
    const saved = await storage.get<SavedSession>(key);
    if (!saved || saved.userId) return;
    const { serverUrl, owesWipe, waitsFor } = saved;
    const transport = new Transport(serverUrl);
    const body = { refreshToken: await vault.read() };
    const isRevoked = (): Promise<boolean> =>
      transport.send(routes.issueTokens, { body }).then(
        () => false,
        (error: unknown) => isRefusedAs(error, 'revoked'),
      );
    const leaver = waitsFor && (await isRevoked()) ? waitsFor : owesWipe;
    if (leaver) {
      await this.wipe(leaver);
      if (!(await this.saveUnlessSignedIn({ serverUrl, owesSignOut: true }))) return;
    } else if (!saved.owesSignOut) return;
    try {
      await transport.send(routes.signOut, { body });
    } catch {
      // The next start tries again.
      return;
    }
    if (await this.saveUnlessSignedIn({ serverUrl })) await vault.write(undefined);
  }

  /** Another tab may have signed someone in meanwhile. */
  private async saveUnlessSignedIn(saved: SavedSession): Promise<boolean> {
    const { storage } = this.device;
    if ((await storage.get<SavedSession>(key))?.userId) return false;
    await storage.set(key, saved);
    return true;
  }

  private async wipe(userId: string): Promise<void> {
    const { storage, openShelf } = this.device;
    const shelf = openShelf(userId);
    await shelf.remove(await shelf.ids());
    await storage.remove((await storage.keys()).filter((stored) => goesWith(userId, stored)));
    await this.clearTraces?.(true);
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const result = this.turn.then(step);
    this.turn = result.catch(() => {});
    return result;
  }
}
