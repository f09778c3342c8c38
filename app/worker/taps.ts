import type { AlertNote } from '@bpc/protocol';
import { writeMessageLink } from '../src/utils/messageLinks';

async function open({ clients, location }: ServiceWorkerGlobalScope, { message }: AlertNote): Promise<unknown> {
  const home = `${location.origin}/app/`;
  // The most recently used comes first.
  const pages = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  const page = pages.find(({ url }) => url.startsWith(home));
  if (!page) return clients.openWindow(message ? writeMessageLink(location.origin, message) : home);
  page.postMessage({ tapped: message });
  return page.focus();
}

/** Opens a tapped notification's message, in a tab that has the app if there is one. */
export function followTaps(worker: ServiceWorkerGlobalScope): void {
  worker.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(worker, event.notification.data as AlertNote));
  });
}
