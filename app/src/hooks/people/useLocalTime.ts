import { useMemo, useSyncExternalStore } from 'react';

function everySecond(check: () => void): () => void {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The day and time in a zone, kept current. Undefined for a zone that this device does not know. */
export function useLocalTime(timeZone: string | null, { withDay = true } = {}): string | undefined {
  const format = useMemo(() => {
    if (!timeZone) return undefined;
    try {
      return new Intl.DateTimeFormat(undefined, {
        timeZone,
        weekday: withDay ? 'long' : undefined,
        hour: 'numeric',
        minute: '2-digit',
      });
    } catch {
      return undefined;
    }
  }, [timeZone, withDay]);
  return useSyncExternalStore(everySecond, () => format?.format(new Date()));
}
