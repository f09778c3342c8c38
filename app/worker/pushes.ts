import type { AlertNote } from '@bpc/protocol';
import { setBrowserBadge, showInBrowser } from '../src/device/notifications/browserNotes';

/** Shows every push, since a browser ends the subscription of a page that stays silent. */
export function showPushes(worker: ServiceWorkerGlobalScope): void {
  worker.addEventListener('push', (event) => {
    const note = event.data?.json() as AlertNote;
    event.waitUntil(Promise.all([showInBrowser(worker.registration, note), setBrowserBadge(note.badge)]));
  });
}
