/** The phone's own proof of who holds it. */
export interface DeviceLock {
  /** `noCode` is a phone that has no code, and so nothing to prove with. */
  prove(reason: string): Promise<'proven' | 'refused' | 'noCode'>;
  /** Keeps the app out of the app switcher's picture. */
  hideFromSwitcher(hidden: boolean): Promise<void>;
}
