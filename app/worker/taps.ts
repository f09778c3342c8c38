import type { AlertNote } from '@bpc/protocol';
import type { Tap } from '../src/utils/alertDevice';
import { writeMessageLink } from '../src/utils/messageLinks';

/** Longer than the app takes to start, and too short for a later visit to answer a call by surprise. */
const handOverMs = 20_000;

/** Passes a tap to a tab that has the app, or opens one. */
export function followTaps(worker: ServiceWorkerGlobalScope): void {
  const { clients, location } = worker;
  const home = `${location.origin}/app/`;
  // Kept here and not put in the address, so that no link can answer a call.
  let waiting: { tapped: Tap; until: number } | undefined;
  const listeningIds = new Set<string>();

  async function follow(tapped: Tap): Promise<unknown> {
    // The most recently used comes first.
    const pages = await clients.matchAll({ type: 'window', includeUncontrolled: true });
    const page = pages.find(({ url }) => url.startsWith(home));
    // A tab that is still starting would miss the message.
    if (tapped.action && !(page && listeningIds.has(page.id))) waiting = { tapped, until: Date.now() + handOverMs };
    if (page) {
      page.postMessage({ tapped });
      return tapped.action === 'decline' || page.focus();
    }
    const { message, path = '/app/' } = tapped.note;
    return clients.openWindow(message ? writeMessageLink(location.origin, message) : location.origin + path);
  }

  worker.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(follow({ note: event.notification.data as AlertNote, action: event.action }));
  });
  worker.addEventListener('message', ({ data, source }) => {
    if (data === 'forget') waiting = undefined;
    if (data !== 'listening') return;
    if (source && 'id' in source) listeningIds.add(source.id);
    if (waiting && Date.now() < waiting.until) source?.postMessage({ tapped: waiting.tapped });
    waiting = undefined;
  });
}
