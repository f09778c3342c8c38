import { databaseName } from '@/utils/storagePlaces';

async function dropOtherDatabases(): Promise<void> {
  for (const { name } of await indexedDB.databases()) if (name && name !== databaseName) indexedDB.deleteDatabase(name);
}

/** The app's own code stays, so that it still opens offline. */
async function dropCachedAnswers(): Promise<void> {
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys()) {
      if (!request.url.startsWith(`${location.origin}/app/`)) await cache.delete(request);
    }
  }
}

/** Empties every store of the browser's but the app's database, whoever filled it. Each tab does so for itself. */
export async function clearLeftovers(): Promise<void> {
  sessionStorage.clear();
  localStorage.clear();
  // Over plain HTTP there are no caches.
  await Promise.allSettled([dropOtherDatabases(), dropCachedAnswers()]);
}
