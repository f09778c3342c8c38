import { routes, type Tokens } from '@bpc/protocol';
import { createStore } from 'zustand/vanilla';
import { claimsOf, type SessionEnd } from '@/api/client';
import { Transport } from '@/api/transport';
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
  /** The person signed out offline, so the server has yet to hear of it. */
  owesSignOut?: boolean;
}

const key = 'session';
const topic = 'session';

/** Who is signed in on this device, across restarts and tabs. */
export class SessionKeeper {
  readonly store = createStore<SessionState>(() => ({}));
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly device: DeviceParts) {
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
  async signOut(): Promise<void> {
    await this.inTurn(() => this.end(true, undefined));
    await this.inTurn(() => this.settleSignOut());
  }

  private async end(wipe: boolean, endedBecause: SessionEnd | undefined): Promise<void> {
    const account = this.store.getState().workspace?.account;
    if (!account) return;
    const saved = await this.device.storage.get<SavedSession>(key);
    // Another tab may have signed someone else in already.
    if (saved?.userId === account.userId) {
      await this.device.storage.set(key, { serverUrl: account.serverUrl, owesSignOut: !endedBecause });
      if (endedBecause) await this.device.vault.write(undefined);
      this.device.tabs.announce(topic, { wipe });
    }
    this.store.setState({ endedBecause });
    await this.closeWorkspace(wipe);
  }

  /** Makes this tab agree with what the device has stored. */
  private async follow(wipe: boolean): Promise<void> {
    const saved = await this.device.storage.get<SavedSession>(key);
    const current = this.store.getState().workspace;
    if (current && current.account.userId === saved?.userId) return;
    if (current) await this.closeWorkspace(wipe);
    if (saved?.userId) return this.open({ serverUrl: saved.serverUrl, userId: saved.userId });
    this.store.setState({ workspace: null, serverUrl: saved?.serverUrl });
    if (!current) await this.settleSignOut();
  }

  private async open(account: Account, tokens?: Tokens): Promise<void> {
    const onEnd = (reason: SessionEnd): void => void this.inTurn(() => this.end(reason === 'revoked', reason));
    const workspace = await openWorkspace(account, this.device, onEnd, tokens);
    this.store.setState({ workspace, serverUrl: account.serverUrl, endedBecause: undefined });
  }

  private async closeWorkspace(wipe: boolean): Promise<void> {
    const { workspace } = this.store.getState();
    if (!workspace) return;
    this.store.setState({ workspace: null });
    await workspace.close(wipe);
  }

  private async settleSignOut(): Promise<void> {
    const { storage, vault } = this.device;
    const saved = await storage.get<SavedSession>(key);
    if (!saved?.owesSignOut) return;
    try {
      await new Transport(saved.serverUrl).send(routes.signOut, { body: { refreshToken: await vault.read() } });
    } catch {
      // The next start tries again.
      return;
    }
    await vault.write(undefined);
    await storage.set(key, { serverUrl: saved.serverUrl });
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const result = this.turn.then(step);
    this.turn = result.catch(() => {});
    return result;
  }
}
