import { useEffect } from 'react';
import type { Place } from '@/sync/drafts';
import type { Timeline } from '@/sync/timeline';
import { useEngine } from '../session/useWorkspace';
import type { TimelineRow } from './timelineRows';

interface RowsInView {
  rows: TimelineRow[];
  shownKeys: string[];
  atEnd: boolean;
  reading: boolean;
  /** After a page has failed, the next one waits for Try again or a new connection. */
  failed: boolean;
}

/** The next page is asked for this many rows before it is needed. */
const rowsAhead = 15;

/** Acts on what is on screen: marks it read, keeps it in memory, and loads the pages beside it. */
export function useRowsInView(timeline: Timeline, place: Place, view: RowsInView): void {
  const { rows, shownKeys, atEnd, reading, failed } = view;
  const { readMarks } = useEngine();
  const isShown = ({ key }: TimelineRow): boolean => shownKeys.includes(key);
  const top = rows.findIndex(isShown);
  const bottom = rows.findLastIndex(isShown);
  // Unsent messages have no `seq` yet.
  const seenSeq = rows.findLast(({ message }, index) => index <= bottom && message.seq > 0)?.message.seq;

  useEffect(() => {
    if (seenSeq) timeline.setFocus(atEnd ? null : seenSeq);
  }, [timeline, atEnd, seenSeq]);

  useEffect(() => {
    if (reading && seenSeq) readMarks.markRead(place, seenSeq);
  }, [readMarks, place, reading, seenSeq]);

  useEffect(() => {
    if (failed || top < 0) return;
    if (top < rowsAhead) void timeline.loadOlder();
    if (bottom >= rows.length - rowsAhead) void timeline.loadNewer();
  }, [timeline, rows, top, bottom, failed]);
}
