import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from '@/utils/keyValueStore';
import { databaseName } from '@/utils/storagePlaces';

const database = createStore(databaseName, 'values');

export const storage: KeyValueStore = {
  get: (key) => get(key, database),
  set: (key, value) => set(key, value, database),
  remove: (names) => delMany(names, database),
  keys: () => keys<string>(database),
};
