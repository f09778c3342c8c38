import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type Ref, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { JumpButton } from '@/components/chat/JumpButton';
import { MessageList } from '@/components/chat/MessageList';
import { PageEdge } from '@/components/chat/PageEdge';
import { ThreadRoot } from '@/components/threads/ThreadRoot';
import { buildRows } from '@/hooks/chat/timelineRows';
import { useFollowing } from '@/hooks/chat/useFollowing';
import { useLeaps } from '@/hooks/chat/useLeaps';
import { useLooking } from '@/hooks/chat/useLooking';
import type { Target } from '@/hooks/chat/useMessageLink';
import { useRowsInView } from '@/hooks/chat/useRowsInView';
import { useScopeValue } from '@/hooks/chat/useScopeValue';
import { useTimeline } from '@/hooks/chat/useTimeline';
import { TimelineScopeContext } from '@/hooks/chat/useTimelineScope';
import { useUnread } from '@/hooks/chat/useUnread';
import { useOnScreen } from '@/hooks/notifications/useOnScreen';
import { useEngine, useMyId } from '@/hooks/session/useWorkspace';
import type { Place } from '@/sync/drafts';
import { makeStyles } from '@/theme';
import { Unanswered } from '../shell/Unanswered';

export interface TimelineHandle {
  afterSend(): void;
}

interface TimelineViewProps {
  /** Must keep its identity. For another place, give the view another key. */
  place: Place;
  /** What stands above a conversation's very first message. A thread has its root there. */
  start?: ReactElement;
  target?: Target;
  /** Another pane lies over it, so nothing in it is being read. */
  covered?: boolean;
  ref?: Ref<TimelineHandle>;
}

/** The messages of a conversation or a thread. It opens at the first unread one, and marks what is seen as read. */
export function TimelineView({ place, start, target, covered, ref }: TimelineViewProps): ReactElement {
  const styles = useStyles();
  const catchingUp = useStore(useEngine().catchingUp);
  const myId = useMyId();
  const looking = useLooking() && !covered;
  useOnScreen(place, looking);
  const away = !looking || catchingUp;
  const list = useRef<LegendListRef>(null);
  const [atEnd, setAtEnd] = useState(true);
  const [shownKeys, setShownKeys] = useState<string[]>([]);
  const unread = useUnread(place, atEnd && !away);
  const { count, newAfter } = unread;
  const [state, timeline] = useTimeline(place, target?.seq ?? (newAfter === undefined ? null : newAfter + 1));
  const { messages, root, loaded, hasOlder, hasNewer, error } = state;
  const { leap, leaping, highlightedId, leapTo } = useLeaps(timeline, { target, unread, shownKeys });
  const rootAt = root?.createdAt;
  const rows = useMemo(
    () => buildRows(messages, { myId, hasOlder, newAfter, rootAt, openAt: leap.seq }),
    [messages, myId, hasOlder, newAfter, rootAt, leap.seq],
  );
  const failed = error !== undefined;
  const reading = looking && unread.mayRead && !leaping;
  useRowsInView(timeline, place, { rows, shownKeys, atEnd, reading, failed });
  const { follow, release } = useFollowing(list, { rows, anyUnread: count > 0, hasNewer, atEnd, away });
  const scope = useScopeValue(place, highlightedId);
  // A list can open within reach of its end, and still hide the last of the unread.
  const [sawEnd, setSawEnd] = useState(false);
  if (!sawEnd && shownKeys.length > 0 && shownKeys.at(-1) === rows.at(-1)?.key) setSawEnd(true);
  const shortOfEnd = !atEnd || (!sawEnd && count > 0 && shownKeys.length > 0);

  function showLatest(): void {
    release();
    if (timeline.store.getState().hasNewer) leapTo(null);
    else void list.current?.scrollToEnd({ animated: false });
  }
  useImperativeHandle(ref, () => ({
    afterSend() {
      unread.resume();
      showLatest();
    },
  }));

  const reload = (): void => void timeline.reload();
  if (!loaded && !root && rows.length === 0) return <Unanswered request={{ error: error ?? null, refetch: reload }} />;

  const edge = (load: () => Promise<void>): ReactElement => <PageEdge failed={failed} onRetry={() => void load()} />;
  // A root is worth showing while its replies are on their way.
  const whole = !hasOlder && (loaded || root !== undefined);
  const { seq } = leap;
  const startIndex = rows.findIndex((row) =>
    seq === undefined ? row.opensUnread : row.message.seq >= (seq ?? Infinity),
  );
  return (
    <View style={styles.area}>
      <TimelineScopeContext value={scope}>
        <MessageList
          key={`${loaded}:${leap.number}`}
          listRef={list}
          rows={rows}
          inThread={Boolean(place.threadId)}
          startIndex={startIndex < 0 ? undefined : startIndex}
          follow={follow}
          onUserScroll={release}
          start={whole && (root ? <ThreadRoot root={root} /> : start)}
          header={!whole && edge(() => (loaded ? timeline.loadOlder() : timeline.reload()))}
          footer={(hasNewer || (whole && !loaded)) && edge(() => (loaded ? timeline.loadNewer() : timeline.reload()))}
          onAtEndChange={setAtEnd}
          onShownChange={setShownKeys}
        />
      </TimelineScopeContext>
      {(hasNewer || (shortOfEnd && !catchingUp)) && <JumpButton unreadCount={count} onPress={showLatest} />}
    </View>
  );
}

const useStyles = makeStyles(() => ({ area: { flex: 1 } }));
