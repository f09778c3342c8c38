import type { Tokens } from '@bpc/protocol';
import type { Place } from '@/sync/drafts';
import type { OutgoingContent } from '@/sync/outbox/entry';
import { SessionKeeper } from '@/sync/sessionKeeper';
import { Timeline } from '@/sync/timeline';
import { blobShelf } from '@/utils/blobShelf';
import { type KeyValueStore, scoped } from '@/utils/keyValueStore';
import type { Tabs } from '@/utils/tabs';
import { Network } from './network';

/** A device's hardware: its storage, its keychain and its network. Apps come and go on it. */
export class Device {
  readonly disk = new Map<string, string>();
  /** How many characters the disk holds. */
  capacity = Infinity;
  /** The bytes of unsent files. */
  readonly blobs = new Map<string, Blob>();
  refreshToken?: string;
  private readonly apps = new Set<App>();
  private readonly locks = new Map<string, Promise<unknown>>();
  private readonly listeners = new Set<{ tab: symbol; topic: string; listener: (news: never) => void }>();

  private constructor(readonly network: Network) {}

  static async near(serverUrl: string) {
    return new Device(await new Network(Number(new URL(serverUrl).port)).open());
  }

  get used() {
    return [...this.disk.values()].reduce((sum, text) => sum + text.length, 0);
  }

  /** Starts the app, or another tab of it. */
  async launch() {
    const tab = Symbol();
    const vault = {
      read: async () => this.refreshToken,
      write: async (token?: string) => void (this.refreshToken = token),
    };
    const openShelf = (userId: string) => blobShelf(scoped(this.blobStorage(), userId));
    const parts = { storage: this.storage(), openShelf, vault, tabs: this.tabs(tab) };
    const app: App = new App(this, new SessionKeeper(parts), () => {
      this.apps.delete(app);
      for (const entry of this.listeners) if (entry.tab === tab) this.listeners.delete(entry);
    });
    this.apps.add(app);
    await app.session.restore();
    return app;
  }

  async switchOff() {
    await Promise.all([...this.apps].map((app) => app.quit()));
    this.network.close();
  }

  storage(): KeyValueStore {
    return {
      get: async (key) => (this.disk.has(key) ? JSON.parse(this.disk.get(key)!) : undefined),
      set: async (key, value) => {
        const text = JSON.stringify(value);
        const growth = text.length - (this.disk.get(key)?.length ?? 0);
        if (this.capacity < Infinity && this.used + growth > this.capacity) throw new Error('The disk is full.');
        this.disk.set(key, text);
      },
      remove: async (keys) => keys.forEach((key) => this.disk.delete(key)),
      keys: async () => [...this.disk.keys()],
    };
  }

  private blobStorage(): KeyValueStore {
    return {
      get: async (key) => this.blobs.get(key) as never,
      set: async (key, blob) => {
        if (this.used + (blob as Blob).size > this.capacity) throw new Error('The disk is full.');
        this.blobs.set(key, blob as Blob);
      },
      remove: async (keys) => keys.forEach((key) => this.blobs.delete(key)),
      keys: async () => [...this.blobs.keys()],
    };
  }

  private tabs(tab: symbol): Tabs {
    return {
      exclusively: (lock, work) => {
        const result = (this.locks.get(lock) ?? Promise.resolve()).then(work);
        this.locks.set(
          lock,
          result.catch(() => {}),
        );
        return result;
      },
      announce: (topic, news) => {
        for (const entry of this.listeners) {
          if (entry.tab !== tab && entry.topic === topic) setImmediate(entry.listener, structuredClone(news) as never);
        }
      },
      listen: (topic, listener) => {
        const entry = { tab, topic, listener };
        this.listeners.add(entry);
        return () => this.listeners.delete(entry);
      },
    };
  }
}

/** The app's real session and sync code, with no screens. */
export class App {
  private readonly closers: (() => void)[] = [];

  constructor(
    readonly device: Device,
    readonly session: SessionKeeper,
    onQuit: () => void,
  ) {
    this.closers.push(onQuit);
  }

  get workspace() {
    return this.session.store.getState().workspace;
  }

  get engine() {
    return this.workspace!.engine;
  }

  async signIn(tokens: Tokens) {
    await this.session.begin(this.device.network.url, tokens);
    await until(this.engine.conversations.store, ({ loaded }) => loaded);
  }

  async goOffline() {
    this.device.network.cut();
    await until(this.engine.link.store, ({ status }) => status !== 'online');
  }

  async goOnline() {
    this.device.network.mend();
    this.engine.link.reconnect();
    await until(this.engine.link.store, ({ status }) => status === 'online');
  }

  /** Opens a conversation or a thread, as its screen does. */
  show(place: Place) {
    const timeline = new Timeline(this.engine, place);
    this.closers.push(timeline.open());
    return timeline;
  }

  async open(conversationId: string, threadId?: string) {
    const timeline = this.show({ conversationId, threadId });
    await until(timeline.store, ({ loaded }) => loaded);
    return timeline;
  }

  send(conversationId: string, body: string, more: Partial<OutgoingContent> = {}) {
    return this.engine.outbox.add(conversationId, { type: 'send', content: { body, attachmentIds: [], ...more } });
  }

  drained() {
    return until(this.engine.outbox.records.store, (entries) => [...entries.values()].every(({ failure }) => failure));
  }

  async quit() {
    for (const close of this.closers.splice(0)) close();
    this.workspace?.api.close();
    await this.workspace?.engine.stop();
  }
}

export function until<State>(
  store: { getState(): State; subscribe(listener: () => void): () => void },
  holds: (state: State) => unknown,
) {
  return new Promise<void>((resolve) => {
    const look = () => {
      if (!holds(store.getState())) return;
      stop();
      resolve();
    };
    const stop = store.subscribe(look);
    look();
  });
}

/** A timeline's rows as text, with the state of any that the server does not have. */
export const rows = (timeline: Timeline) =>
  timeline.store
    .getState()
    .messages.filter(({ kind }) => kind !== 'system')
    .map(({ body, state, deletedAt }) => (deletedAt ? '(deleted)' : body) + (state === 'sent' ? '' : ` [${state}]`));
