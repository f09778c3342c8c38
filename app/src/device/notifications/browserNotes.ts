// Shared by the page and the service worker.
import type { AlertNote } from '@bpc/protocol';
import { ringButtons } from '../../i18n/en/ringButtons';
import { ringActions } from '../../utils/alertDevice';

/** Chromium can lose track of a notification if the list is read while it is being shown. */
const lock = 'notifications';

const subjectOf = (note?: AlertNote): string | undefined => note?.message?.id ?? note?.noticeId;

const ringOptions = {
  requireInteraction: true,
  actions: ringActions.map((action) => ({ action, title: ringButtons[action] })),
};

export async function showInBrowser(registration: ServiceWorkerRegistration, note: AlertNote): Promise<void> {
  const { tag, title, body, sound, ringSeconds } = note;
  await navigator.locks.request(lock, async () => {
    const [earlier] = await registration.getNotifications({ tag });
    // The page and a push can both show one alert. The second takes the first's place without a sound.
    const renotify = !subjectOf(note) || subjectOf(earlier?.data as AlertNote | undefined) !== subjectOf(note);
    const options = { tag, body, renotify, silent: !sound, icon: '/app/icon-192.png', data: note };
    await registration.showNotification(title, ringSeconds ? { ...options, ...ringOptions } : options);
  });
}

export async function dismissInBrowser(
  registration: ServiceWorkerRegistration,
  isOver: (note: AlertNote) => boolean,
): Promise<void> {
  const shown = await navigator.locks.request(lock, () => registration.getNotifications());
  for (const notification of shown) if (isOver(notification.data as AlertNote)) notification.close();
}

/** Only an installed page has an icon to put a number on. With no count, it stays as it is. */
export async function setBrowserBadge(count: number | undefined): Promise<void> {
  if (count !== undefined && 'setAppBadge' in navigator) await navigator.setAppBadge(count).catch(() => {});
}
