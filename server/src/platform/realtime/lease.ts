import { second, timestamp } from '../clock';
import type { Platform } from '../platform';

const renewMs = 10 * second;
export const leaseMs = 3 * renewMs;

/**
 * Renews something for as long as a socket is open, or until `renew` gives false. The server does it, since a phone
 * in a pocket runs no timers but keeps its socket. Returns the function to call when the socket closes.
 */
export function keepLeased({ clock, log }: Platform, renew: (dueAt: string) => Promise<boolean>): () => void {
  let cancel = clock.after(renewMs, () => void again());
  async function again(): Promise<void> {
    cancel = clock.after(renewMs, () => void again());
    try {
      if (!(await renew(timestamp(clock, leaseMs)))) cancel();
    } catch (err) {
      log.warn({ err }, 'could not renew a lease');
    }
  }
  return () => cancel();
}
