import type { AlertNote, PushNote } from '@bpc/protocol';
import { dismissInBrowser, setBrowserBadge, showInBrowser } from '../src/device/notifications/browserNotes';
import { LateRings } from '../src/utils/lateRings';

const partingMs = 4000;

/** Shows every push, since a browser ends the subscription of a page that stays silent. */
export function showPushes(worker: ServiceWorkerGlobalScope): void {
  const { registration } = worker;
  let lateRings = new LateRings();

  async function show(note: PushNote): Promise<void> {
    if (note.type === 'alert') return showInBrowser(registration, note);
    const { tag, badge, callId, parting: title = '' } = note;
    const parting: AlertNote = { type: 'alert', tag, title, body: '', sound: false, badge, callId };
    await showInBrowser(registration, parting);
    // After the event, when the browser has seen that something is shown.
    setTimeout(() => void dismissInBrowser(registration, (shown) => shown.tag === tag && !shown.noticeId), partingMs);
  }

  worker.addEventListener('message', ({ data }) => {
    if (data === 'forget') lateRings = new LateRings();
  });
  worker.addEventListener('push', (event) => {
    const note = lateRings.correct(event.data?.json() as PushNote);
    event.waitUntil(Promise.all([show(note), setBrowserBadge(note.badge)]));
  });
}
