import type { AlertNote, PushServices, PushTarget } from '@bpc/protocol';

/** `needsInstall` is a phone's browser that notifies only for pages on the Home Screen. */
export type NotifyPermission = 'granted' | 'denied' | 'unasked' | 'needsInstall' | 'unavailable';

/** The buttons of a ringing call's notification. */
export const ringActions = ['accept', 'decline'] as const;

export interface Tap {
  note: AlertNote;
  /** One of `ringActions`, or anything else for the notification itself. */
  action: string;
}

/** The notifications that the phone or the browser shows outside the app. */
export interface Notifier {
  /** How long to hold an alert back while another tab may be in front. */
  graceMs: number;
  /** Whether a push quietly takes the place of the app's own notification for the same message. */
  mergesWithPush: boolean;
  /** Absent where the app cannot open the system's settings. */
  openSettings?: () => void;
  permission(): Promise<NotifyPermission>;
  askPermission(): Promise<unknown>;
  show(note: AlertNote): Promise<void>;
  dismiss(isOver: (note: AlertNote) => boolean): Promise<void>;
  /** Removes every notification and the icon's badge, and forgets those that came before. */
  clear(): Promise<void>;
  /** Hears of each tap, and of the one that started the app. */
  onTap(listener: (tap: Tap) => void): () => void;
  setBadge(count: number): void;
  chime(): void;
}

/** This device's address at its platform's push gateway. */
export interface PushAddress {
  /** Undefined, and no gateway contacted, unless the server has this platform's switched on. */
  obtain(services: PushServices): Promise<PushTarget | undefined>;
  onChange(listener: () => void): () => void;
  release(): Promise<void>;
}
