import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';

// A timer set for midnight would run late on a device that sleeps.
function everyMinute(check: () => void): () => void {
  const timer = setInterval(check, 60_000);
  return () => clearInterval(timer);
}

/** When today began, so that "10:42" turns into "Yesterday" in an app that stays open. */
export function useToday(): number {
  return useSyncExternalStore(everyMinute, () => startOfToday().getTime());
}

/** When this minute began. */
export function useThisMinute(): number {
  return useSyncExternalStore(everyMinute, () => new Date().setSeconds(0, 0));
}
