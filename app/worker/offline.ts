/** What one build of the app consists of. */
export interface Build {
  version: string;
  paths: string[];
}

const page = '/app/index.html';
/** In the cache of a replaced build: the tabs that were open when it was replaced. */
const tabsKey = '/app/.tabs';
/** These have a hash of their content in their names. */
const hashed = /^\/app\/(_expo|assets)\//;

async function store({ version, paths }: Build): Promise<void> {
  const cache = await caches.open(version);
  // Going back to an earlier build finds its cache marked as replaced.
  await cache.delete(tabsKey);
  await cache.addAll(paths.map((path) => new Request(path, { cache: hashed.test(path) ? 'default' : 'no-cache' })));
}

/** Removes each other build once the tabs that may be running it have gone, since they may yet ask for its code. */
async function dropReplaced(clients: Clients, version: string, replacing: boolean): Promise<void> {
  const open = (await clients.matchAll({ includeUncontrolled: true })).map(({ id }) => id);
  for (const cacheName of await caches.keys()) {
    if (cacheName === version) continue;
    const noted = (await (await caches.match(tabsKey, { cacheName }))?.json()) as string[] | undefined;
    if (noted?.every((id) => !open.includes(id))) await caches.delete(cacheName);
    else if (!noted && replacing) await (await caches.open(cacheName)).put(tabsKey, Response.json(open));
  }
}

/** Serves the app's own files from the device. Every other request goes to the network untouched. */
export function serveOffline(worker: ServiceWorkerGlobalScope, build: Build): void {
  const { version, paths } = build;
  // Tidying can wait for the next visit.
  const tidy = (replacing: boolean): Promise<void> => dropReplaced(worker.clients, version, replacing).catch(() => {});

  worker.addEventListener('install', (event) => {
    const stored = store(build).catch((error: Error) => {
      // A full device still gets its notifications, and the app from the network.
      if (error.name !== 'QuotaExceededError') throw error;
    });
    event.waitUntil(stored.then(() => worker.skipWaiting()));
  });
  worker.addEventListener('activate', (event) => event.waitUntil(tidy(true).then(() => worker.clients.claim())));

  worker.addEventListener('fetch', (event) => {
    const { request } = event;
    const { origin, pathname } = new URL(request.url);
    if (request.method !== 'GET' || origin !== worker.location.origin) return;
    const answer = (path: string, cacheName?: string): void =>
      event.respondWith(
        caches
          .match(path, { cacheName, ignoreVary: true })
          .catch(() => undefined)
          .then((cached) => cached ?? fetch(request)),
      );
    if (hashed.test(pathname)) {
      answer(pathname);
      // A reloaded tab has left its old self behind by the time that it asks for code.
      if (request.destination === 'script') event.waitUntil(tidy(false));
    } else if (paths.includes(pathname)) answer(pathname, version);
    else if (request.mode === 'navigate' && /^\/app(\/|$)/.test(pathname)) answer(page, version);
  });
}
