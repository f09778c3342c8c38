/** Durable storage on the device. Values are plain JSON data. */
export interface KeyValueStore {
  get<Value>(key: string): Promise<Value | undefined>;
  set(key: string, value: unknown): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

/** The part of a store under one prefix. */
export function scoped(store: KeyValueStore, scope: string): KeyValueStore {
  const prefix = `${scope}/`;
  return {
    get: (key) => store.get(prefix + key),
    set: (key, value) => store.set(prefix + key, value),
    remove: (keys) => store.remove(keys.map((key) => prefix + key)),
    keys: async () =>
      (await store.keys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
  };
}

export async function readAll<Value>(store: KeyValueStore): Promise<Value[]> {
  const values = await Promise.all((await store.keys()).map((key) => store.get<Value>(key)));
  return values.filter((value) => value !== undefined);
}

export async function clearAll(store: KeyValueStore): Promise<void> {
  await store.remove(await store.keys());
}
