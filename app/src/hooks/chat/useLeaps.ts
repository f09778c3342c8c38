import { useEffect, useEffectEvent, useState } from 'react';
import { notifyFailure } from '@/api/describeFailure';
import { messageKey } from '@/sync/outbox/entry';
import type { Timeline } from '@/sync/timeline';
import { motion } from '@/theme';
import type { Target } from './useMessageLink';
import type { Unread } from './useUnread';

/** Each leap starts a new list, since two stretches of history may share no row to hold on to. */
interface Leap {
  number: number;
  /** The `seq` to open at: null for the newest, and none for the first unread. */
  seq?: number | null;
}

interface Leaps {
  leap: Leap;
  /** The rows on screen are about to give way to a linked message. */
  leaping: boolean;
  highlightedId?: string;
  leapTo: (seq: number | null) => void;
}

interface Situation {
  target?: Target;
  unread: Unread;
  shownKeys: string[];
}

/** Takes a timeline to a linked message, to its newest end, or to where the unread turn out to start. */
export function useLeaps(timeline: Timeline, { target, unread, shownKeys }: Situation): Leaps {
  const [leap, setLeap] = useState<Leap>({ number: 0, seq: target?.seq });
  const [openedAt] = useState(target);
  const [reached, setReached] = useState<Target>();
  const [faded, setFaded] = useState<Target>();

  function leapTo(seq: number | null): Promise<void> {
    return timeline.goTo(seq).then((held) => {
      if (held) setLeap(({ number }) => ({ number: number + 1, seq }));
      else notifyFailure(timeline.store.getState().error);
    });
  }

  const reach = useEffectEvent(async (wanted: Target) => {
    const held = timeline.store.getState().messages.find(({ id }) => id === wanted.id);
    // The first and the last row on screen may be cut off.
    const inView = held && shownKeys.slice(1, -1).includes(messageKey(held));
    if (wanted === openedAt) await timeline.reload();
    else if (!inView) await leapTo(wanted.seq);
  });
  useEffect(() => {
    if (target) void reach(target).then(() => setReached(target));
  }, [target]);
  useEffect(() => {
    if (!reached) return;
    const timer = setTimeout(() => setFaded(reached), motion.highlight);
    return () => clearTimeout(timer);
  }, [reached]);

  const reopen = useEffectEvent(() => {
    const seq = unread.newAfter === undefined ? null : unread.newAfter + 1;
    if (!target && leap.number === 0) void leapTo(seq);
  });
  useEffect(() => {
    if (unread.corrected) reopen();
  }, [unread.corrected]);

  return {
    leap,
    leaping: target !== undefined && target !== reached,
    highlightedId: reached === faded ? undefined : reached?.id,
    leapTo: (seq) => void leapTo(seq),
  };
}
