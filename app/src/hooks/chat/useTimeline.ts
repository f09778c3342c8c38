import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Place } from '@/sync/drafts';
import { Timeline, type TimelineState } from '@/sync/timeline';
import { useEngine } from '../session/useWorkspace';

/** Follows a place's messages from `startAt`, or from the newest. Both are read once, so key the caller by place. */
export function useTimeline(place: Place, startAt: number | null): [TimelineState, Timeline] {
  const engine = useEngine();
  const [timeline] = useState(() => new Timeline(engine, place, startAt));
  useEffect(() => timeline.open(), [timeline]);
  return [useStore(timeline.store), timeline];
}
