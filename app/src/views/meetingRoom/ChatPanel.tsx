import { limits } from '@bpc/protocol';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/common/EmptyState';
import { SendButton } from '@/components/composer/SendButton';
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
  const { colors, size } = useTheme();
  const { store } = engine;
  const { room, draft } = useStore(store);
  const list = useRef<ScrollView>(null);
  const isAtEnd = useRef(true);
  const readLineId = room?.chat.at(-1)?.id;
  useEffect(() => store.setState({ readLineId }), [store, readLineId]);

  // One text has one id, so sending it again after a lost answer shows it once.
  const write = (body: string): void => store.setState({ draft: { id: randomUUID(), body } });

  async function send(): Promise<void> {
    isAtEnd.current = true;
    if (!draft?.body.trim() || !(await engine.ask('chat', draft))) return;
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
        <TextInput
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={colors.faintText}
          maxLength={limits.meetingChatLength}
          enterKeyHint="send"
          blurOnSubmit={false}
          value={draft?.body ?? ''}
          onChangeText={write}
          onSubmitEditing={() => void send()}
          style={styles.input}
        />
        <SendButton enabled={Boolean(draft?.body.trim())} saves={false} onPress={() => void send()} />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, line, radius, size, space, typography }) => ({
  lines: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: space.lg },
  composer: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    borderRadius: radius.lg,
    borderWidth: line.thick,
    borderColor: colors.border,
    outlineColor: colors.accent,
  },
}));
