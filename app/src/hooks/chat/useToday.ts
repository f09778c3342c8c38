import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { onFrontChange } from '@/device/activity';

function onDayChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    listener();
    timer = setTimeout(tick, startOfTomorrow().getTime() - Date.now());
  };
  tick();
  // Timers stand still while a device sleeps.
  const stopWatching = onFrontChange(listener);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The start of today, which moves on at midnight. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(onDayChange, () => startOfToday().getTime()));
}
