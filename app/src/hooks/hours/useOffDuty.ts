import type { Presence } from '@bpc/protocol';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useThisMinute } from '../conversations/useToday';
import { useEngine } from '../session/useWorkspace';

/** Those of these colleagues who are off duty. While I am offline, the last word on each holds until they are due back. */
export function useOffDuty(userIds: string[]): Presence[] {
  const { presence } = useEngine();
  const now = useThisMinute();
  const key = userIds.join();
  useEffect(() => {
    const stops = key ? key.split(',').map((id) => presence.watch(id)) : [];
    return () => stops.forEach((stop) => stop());
  }, [presence, key]);
  const live = useStore(
    presence.store,
    useShallow((known) => userIds.flatMap((id) => known.get(id) ?? [])),
  );
  const [lastHeard, setLastHeard] = useState<ReadonlyMap<string, Presence>>(new Map());
  if (live.some((news) => lastHeard.get(news.userId) !== news)) {
    setLastHeard(new Map([...lastHeard, ...live.map((news) => [news.userId, news] as const)]));
  }
  return userIds
    .flatMap((id) => lastHeard.get(id) ?? [])
    .filter((known) => !known.onDuty && (live.includes(known) || !known.backAt || Date.parse(known.backAt) > now));
}
