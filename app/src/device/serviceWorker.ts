let registering: Promise<ServiceWorkerRegistration | undefined> | undefined;

async function register(): Promise<ServiceWorkerRegistration> {
  await navigator.serviceWorker.register('/app/worker.js', { scope: '/app' });
  return navigator.serviceWorker.ready;
}

/** The running service worker. Browsers offer none over plain HTTP, nor in some private windows. */
export function workerRegistration(): Promise<ServiceWorkerRegistration | undefined> {
  registering ??= register().catch(() => (registering = undefined));
  return registering;
}
