import type { Notifier, Tap } from '@/utils/alertDevice';
import { playChime } from './browserChime';
import { dismissInBrowser, setBrowserBadge, showInBrowser } from './browserNotes';
import { workerRegistration } from '../serviceWorker';

export const notifier: Notifier = {
  graceMs: 1000,
  mergesWithPush: true,
  async permission() {
    if (!(await workerRegistration())) return 'unavailable';
    // Only iPhones and iPads have `standalone`, and they have notifications only on the Home Screen.
    if (!('Notification' in window)) return 'standalone' in navigator ? 'needsInstall' : 'unavailable';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },
  askPermission: () => Notification.requestPermission(),
  async show(note) {
    const registration = await workerRegistration();
    if (registration) await showInBrowser(registration, note);
  },
  async dismiss(isOver) {
    const registration = await workerRegistration();
    if (registration && 'Notification' in window) await dismissInBrowser(registration, isOver);
  },
  async clear() {
    await setBrowserBadge(0);
    (await workerRegistration())?.active?.postMessage('forget');
    await notifier.dismiss(() => true);
  },
  onTap(listener) {
    if (!('serviceWorker' in navigator)) return () => {};
    const hear = ({ data }: MessageEvent<{ tapped?: Tap }>): void => data.tapped && listener(data.tapped);
    navigator.serviceWorker.addEventListener('message', hear);
    // The worker keeps a tap that opened this page until it is asked.
    void workerRegistration().then((registration) => registration?.active?.postMessage('listening'));
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },
  setBadge: (count) => void setBrowserBadge(count),
  chime: playChime,
};
