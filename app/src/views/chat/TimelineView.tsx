import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type Ref, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { describeFailure, notifyFailure } from '@/api/describeFailure';
import { JumpButton } from '@/components/chat/JumpButton';
import { MessageList } from '@/components/chat/MessageList';
import { PageEdge } from '@/components/chat/PageEdge';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { buildRows } from '@/hooks/chat/timelineRows';
import { useFollowing } from '@/hooks/chat/useFollowing';
import { useLooking } from '@/hooks/chat/useLooking';
import { useRowsInView } from '@/hooks/chat/useRowsInView';
import { useTimeline } from '@/hooks/chat/useTimeline';
import { type TimelineScope, TimelineScopeContext } from '@/hooks/chat/useTimelineScope';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useUnread } from '@/hooks/chat/useUnread';
import { useEngine, useMyId } from '@/hooks/session/useWorkspace';
import type { Place } from '@/sync/drafts';
import { makeStyles } from '@/theme';

export interface TimelineHandle {
  showLatest(): void;
}

interface TimelineViewProps {
  /** Must keep its identity. For another place, give the view another key. */
  place: Place;
  /** What stands above the very first message. */
  start: ReactElement;
  ref?: Ref<TimelineHandle>;
}

/** The messages of a conversation or a thread. It opens at the first unread one, and marks what is seen as read. */
export function TimelineView({ place, start, ref }: TimelineViewProps): ReactElement {
  const styles = useStyles();
  const catchingUp = useStore(useEngine().catchingUp);
  const myId = useMyId();
  const looking = useLooking();
  const away = !looking || catchingUp;
  const list = useRef<LegendListRef>(null);
  const [atEnd, setAtEnd] = useState(true);
  const [shownKeys, setShownKeys] = useState<string[]>([]);
  // Each leap from an older stretch to the newest starts a new list, since the two share no row to hold on to.
  const [leaps, setLeaps] = useState(0);
  const { count, newAfter } = useUnread(place, atEnd && !away);
  const [state, timeline] = useTimeline(place, newAfter === undefined ? null : newAfter + 1);
  const { messages, loaded, hasOlder, hasNewer, error } = state;
  const rows = useMemo(() => buildRows(messages, { myId, hasOlder, newAfter }), [messages, myId, hasOlder, newAfter]);
  const unreadIndex = rows.findIndex((row) => row.opensUnread);
  const failed = error !== undefined;
  useRowsInView(timeline, place, { rows, shownKeys, atEnd, looking, failed });
  const { follow, release } = useFollowing(list, { rows, anyUnread: count > 0, hasNewer, atEnd, away });

  const goTo = useGoTo();
  const { readMarks } = useEngine();
  const lastOwnId = messages.slice(-10).findLast(({ senderId, kind }) => senderId === myId && kind !== 'system')?.id;
  const scope = useMemo<TimelineScope>(
    () => ({
      place,
      lastOwnId,
      openThread: (thread) => goTo('Conversation', { conversationId: place.conversationId, thread }),
      markUnread: ({ id }) => void readMarks.markUnread(id).catch(notifyFailure),
    }),
    [place, lastOwnId, goTo, readMarks],
  );

  async function showLatest(): Promise<void> {
    release();
    if (!timeline.store.getState().hasNewer) return list.current?.scrollToEnd({ animated: false });
    await timeline.goTo(null);
    const outcome = timeline.store.getState();
    if (outcome.hasNewer) notifyFailure(outcome.error);
    else setLeaps((made) => made + 1);
  }
  useImperativeHandle(ref, () => ({ showLatest: () => void showLatest() }));

  const reload = (): void => void timeline.reload();
  const loadOlder = (): void => void timeline.loadOlder();
  const loadNewer = (): void => void timeline.loadNewer();
  if (!loaded && !error) return <LoadingState />;
  if (!loaded && rows.length === 0) return <ErrorState message={describeFailure(error)} onRetry={reload} />;

  const whole = loaded && !hasOlder;
  return (
    <View style={styles.area}>
      <TimelineScopeContext value={scope}>
        <MessageList
          key={`${loaded}:${leaps}`}
          listRef={list}
          rows={rows}
          startIndex={unreadIndex < 0 || leaps > 0 ? undefined : unreadIndex}
          follow={follow}
          onUserScroll={release}
          start={whole && start}
          header={whole ? null : <PageEdge failed={failed} onRetry={loaded ? loadOlder : reload} />}
          footer={hasNewer ? <PageEdge failed={failed} onRetry={loadNewer} /> : null}
          onAtEndChange={setAtEnd}
          onShownChange={setShownKeys}
        />
      </TimelineScopeContext>
      {(hasNewer || (!atEnd && !catchingUp)) && <JumpButton unreadCount={count} onPress={() => void showLatest()} />}
    </View>
  );
}

const useStyles = makeStyles(() => ({ area: { flex: 1 } }));
