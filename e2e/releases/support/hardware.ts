// Stands in for the device modules that the app's settings import, and leads them to one test device.
import type { KeyValueStore } from '@/utils/keyValueStore';

// Under tsx the app's code is CommonJS, and so gets a second copy of this module.
const shared = globalThis as { mountedStorage?: object };

export const storage = (shared.mountedStorage ??= {}) as KeyValueStore;
export const deviceLock = {};

export const mountStorage = (store: KeyValueStore) => void Object.assign(storage, store);
