import { limits } from '@bpc/protocol';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { PlainPill } from '@/components/composer/PlainPill';
import { ChatLineRow } from '@/components/meetingRoom/ChatLineRow';
import type { RoomEngine } from '@/sync/meetings/roomEngine';
import { makeStyles, useTheme } from '@/theme';

interface ChatPanelProps {
  engine: RoomEngine;
}

/** The meeting's own chat. What I type stays in the field until the server has it. */
export function ChatPanel({ engine }: ChatPanelProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const styles = useStyles();
  const { size } = useTheme();
  const { store } = engine;
  const { room, draft } = useStore(store);
  const body = draft?.body ?? '';
  const tooLong = body.trim().length > limits.meetingChatLength;
  const list = useRef<ScrollView>(null);
  const isAtEnd = useRef(true);
  const readLineId = room?.chat.at(-1)?.id;
  useEffect(() => store.setState({ readLineId }), [store, readLineId]);

  // One text has one id, so sending it again after a lost answer shows it once.
  const write = (typed: string): void => store.setState({ draft: { id: randomUUID(), body: typed } });

  async function send(): Promise<void> {
    isAtEnd.current = true;
    if (!draft || !(await engine.ask('chat', draft))) return;
    const typed = store.getState().draft?.body ?? '';
    if (typed.startsWith(draft.body)) write(typed.slice(draft.body.length));
  }

  function follow({ contentOffset, layoutMeasurement, contentSize }: NativeScrollEvent): void {
    isAtEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height < size.touch;
  }

  return (
    <>
      <ScrollView
        ref={list}
        role="log"
        tabIndex={0}
        aria-label={t('chat')}
        scrollEventThrottle={100}
        contentContainerStyle={styles.lines}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        onContentSizeChange={() => isAtEnd.current && list.current?.scrollToEnd({ animated: false })}
      >
        {!readLineId && <EmptyState icon="chatbubble-outline" message={t('noChat')} detail={t('noChatDetail')} />}
        {room?.chat.map((line) => (
          <ChatLineRow key={line.id} line={line} isMine={line.seatId === room.myId} />
        ))}
      </ScrollView>
      <View style={styles.composer}>
        {tooLong && <Notice kind="error" message={t('tooLong', { count: limits.meetingChatLength })} />}
        <PlainPill
          label={t('message')}
          text={body}
          onText={write}
          ready={body.trim() !== '' && !tooLong}
          onSend={() => void send()}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  lines: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: space.lg },
  composer: { gap: space.sm, padding: space.sm },
}));
