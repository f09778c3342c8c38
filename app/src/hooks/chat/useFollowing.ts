import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TimelineRow } from './timelineRows';
import { useScrollToRow } from './useScrollToRow';

interface Situation {
  rows: TimelineRow[];
  anyUnread: boolean;
  hasNewer: boolean;
  atEnd: boolean;
  /** I am not looking, or what I missed offline is still coming in. */
  away: boolean;
}

interface Following {
  /** Whether the list should stick to its end. */
  follow: boolean;
  /** Call when the person takes the list somewhere themselves. */
  release: () => void;
}

/**
 * Decides how a list that is at its end moves with new rows. While I am away it goes no further than the first
 * unread message, since whatever scrolled past unseen would count as read when I came back.
 */
export function useFollowing(list: RefObject<LegendListRef | null>, situation: Situation): Following {
  const { rows, anyUnread, hasNewer, atEnd, away } = situation;
  const scrollToRow = useScrollToRow(list);
  // The pause outlasts my return: rows that prove taller than the list guessed would pull it past what I missed.
  const [missed, setMissed] = useState(false);
  if (missed !== (anyUnread && (missed || away))) setMissed(!missed);
  // Sticking resumes a render late, or the last page of history would pull the list to its end.
  const paused = hasNewer || away || missed;
  const wasPaused = useDeferredValue(paused);
  const leftAtEnd = useRef(false);
  const wasAway = useRef(false);

  const keepUp = useEffectEvent(() => {
    if (wasAway.current && leftAtEnd.current) {
      const firstUnread = anyUnread && rows.find((row) => row.opensUnread);
      if (firstUnread) scrollToRow(firstUnread.key);
      else if (!anyUnread) void list.current?.scrollToEnd({ animated: false });
    }
    if (away !== wasAway.current) leftAtEnd.current = away && atEnd && !hasNewer;
    wasAway.current = away;
  });
  useEffect(() => keepUp(), [away, rows]);

  return {
    follow: !paused && !wasPaused,
    release: () => {
      leftAtEnd.current = false;
      setMissed(false);
    },
  };
}
