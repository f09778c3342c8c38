import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '@/utils/keyValueStore';
import type { Tabs } from '@/utils/tabs';

/** Unsent work: records that are stored each under its own key, and kept alike in every tab. */
export class UnsentRecords<Value> {
  readonly store = createStore<ReadonlyMap<string, Value>>(() => new Map());
  private stopListening?: () => void;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly tabs: Tabs,
    private readonly topic: string,
  ) {}

  async open(): Promise<void> {
    this.stopListening = this.tabs.listen<[string, Value | undefined]>(this.topic, (news) => this.show(...news));
    await Promise.all((await this.storage.keys()).map((key) => this.reread(key)));
  }

  close(): void {
    this.stopListening?.();
    this.stopListening = undefined;
  }

  get(key: string): Value | undefined {
    return this.store.getState().get(key);
  }

  values(): Value[] {
    return [...this.store.getState().values()];
  }

  /** The stored record, which another tab may have changed a moment ago. */
  async reread(key: string): Promise<Value | undefined> {
    const value = await this.storage.get<Value>(key);
    this.show(key, value);
    return value;
  }

  /** Stores a record, or removes it, and only then shows the change. */
  async write(key: string, value: Value | undefined): Promise<void> {
    await this.persist(key, value);
    this.show(key, value);
  }

  /** Shows the change first, for what follows typing. */
  async writeBehind(key: string, value: Value | undefined): Promise<void> {
    this.show(key, value);
    await this.persist(key, value);
  }

  /** Removes a record before it shows as gone, so that no reload brings it back. If storage fails, it still goes. */
  async discard(key: string): Promise<void> {
    await this.persist(key, undefined).catch(() => {});
    this.show(key, undefined);
  }

  private async persist(key: string, value: Value | undefined): Promise<void> {
    // A late write would put data back on a device that has just been wiped.
    if (!this.stopListening) throw new Error('You are signed out.');
    await (value === undefined ? this.storage.remove([key]) : this.storage.set(key, value));
    this.tabs.announce(this.topic, [key, value]);
  }

  private show(key: string, value: Value | undefined): void {
    const records = new Map(this.store.getState());
    if (value === undefined) records.delete(key);
    else records.set(key, value);
    this.store.setState(records, true);
  }
}
