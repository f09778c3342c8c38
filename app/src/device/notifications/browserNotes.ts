// Shared by the page and the service worker.
import type { AlertNote } from '@bpc/protocol';

/** Chromium can lose track of a notification if the list is read while it is being shown. */
const lock = 'notifications';

export async function showInBrowser(registration: ServiceWorkerRegistration, note: AlertNote): Promise<void> {
  const { tag, title, body, sound, message } = note;
  await navigator.locks.request(lock, async () => {
    const [earlier] = await registration.getNotifications({ tag });
    // The page and a push can both show one message. The second takes the first's place without a sound.
    const renotify = !message || (earlier?.data as AlertNote | undefined)?.message?.id !== message.id;
    const options = { tag, body, renotify, silent: !sound, icon: '/app/icon-192.png', data: note };
    await registration.showNotification(title, options);
  });
}

export async function dismissInBrowser(
  registration: ServiceWorkerRegistration,
  isOver: (note: AlertNote) => boolean,
): Promise<void> {
  const shown = await navigator.locks.request(lock, () => registration.getNotifications());
  for (const notification of shown) if (isOver(notification.data as AlertNote)) notification.close();
}

/** Only an installed page has an icon to put a number on. */
export async function setBrowserBadge(count: number): Promise<void> {
  if ('setAppBadge' in navigator) await navigator.setAppBadge(count).catch(() => {});
}
