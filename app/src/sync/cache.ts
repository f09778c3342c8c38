import { Chore } from '@/utils/chore';
import { clearAll, type KeyValueStore, scoped } from '@/utils/keyValueStore';

const saveDelayMs = 300;

/**
 * Raise it when a cached value changes its shape. It is part of each key, so that a tab which still runs
 * another build can never write what this one reads.
 */
export const cacheVersion = 'v1';

/** Copies of what the server holds, saved a moment after they change. Losing one costs only a fetch. */
export class Cache {
  readonly store: KeyValueStore;
  private readonly unsaved = new Map<string, () => unknown>();
  private readonly saving = new Chore(() => this.save());
  private timer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(private readonly everyVersion: KeyValueStore) {
    this.store = scoped(everyVersion, cacheVersion);
  }

  async dropOtherVersions(): Promise<void> {
    const keys = await this.everyVersion.keys();
    await this.everyVersion.remove(keys.filter((key) => !key.startsWith(`${cacheVersion}/`)));
  }

  /** `read` is called at the time of saving. Undefined removes the key. */
  put(key: string, read: () => unknown): void {
    if (this.closed) return;
    this.unsaved.set(key, read);
    this.timer ??= setTimeout(() => void this.flush(), saveDelayMs);
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.saving.run();
  }

  close(): Promise<void> {
    this.closed = true;
    return this.flush();
  }

  /** Wraps a store of unsent work, so that on a full device the cache gives way to it. */
  givingWayTo(store: KeyValueStore): KeyValueStore {
    return {
      ...store,
      set: (key, value) =>
        store.set(key, value).catch(async () => {
          await clearAll(this.store);
          await store.set(key, value);
        }),
    };
  }

  private async save(): Promise<void> {
    const entries = [...this.unsaved];
    this.unsaved.clear();
    await Promise.allSettled(
      entries.map(([key, read]) => {
        const value = read();
        const remove = (): Promise<void> => this.store.remove([key]);
        // An outdated copy could still hold a deleted message.
        return value === undefined ? remove() : this.store.set(key, value).catch(remove);
      }),
    );
  }
}
