import type { Conversation } from '@bpc/protocol';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusedAs } from '@/api/failure';
import { Column } from '@/components/chat/Column';
import { EmptyState } from '@/components/common/EmptyState';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { TypingLine } from '@/components/presence/TypingLine';
import { AboveKeyboard } from '@/device/keyboard';
import type { Target } from '@/hooks/chat/useMessageLink';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useEscape } from '@/hooks/shell/useEscape';
import { useLayout } from '@/hooks/shell/useLayout';
import { useThread } from '@/hooks/threads/useThread';
import { makeStyles } from '@/theme';
import { type TimelineHandle, TimelineView } from '../chat/TimelineView';
import { ComposerDock } from '../composer/ComposerDock';
import { OfflineBar } from '../shell/OfflineBar';
import { FollowButton } from './FollowButton';

interface ThreadViewProps {
  conversation: Conversation;
  /** For another thread, give the view another key. */
  threadId: string;
  target?: Target;
}

/** A message with its replies, and a composer of their own. */
export function ThreadView({ conversation, threadId, target }: ThreadViewProps): ReactElement {
  const { t } = useTranslation('threads');
  const styles = useStyles();
  const { roomy } = useLayout();
  const navigation = useNavigation();
  const timeline = useRef<TimelineHandle>(null);
  const title = useConversationTitle()(conversation);
  const place = useMemo(() => ({ conversationId: conversation.id, threadId }), [conversation.id, threadId]);
  const { data: thread, error } = useThread(conversation.id, threadId);
  const missing = thread ? thread.root.conversationId !== conversation.id : isRefusedAs(error, 'not_found', 'invalid');

  const close = (): void => navigation.dispatch(CommonActions.setParams({ thread: undefined }));
  useEscape(close);
  useEffect(() => {
    // The swipe would take the whole conversation away, not just the thread.
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  return (
    <AboveKeyboard role="region" aria-label={t('title')} style={styles.pane}>
      <Header
        title={t('title')}
        subtitle={roomy ? undefined : title}
        onBack={roomy ? undefined : close}
        actions={
          <>
            {thread && !missing && <FollowButton thread={thread} />}
            {roomy && <IconButton icon="close" label={t('close')} onPress={close} />}
          </>
        }
      />
      <OfflineBar besideList />
      {missing ? (
        <EmptyState icon="chatbubbles-outline" message={t('missing')} action={{ label: t('toRoom'), onPress: close }} />
      ) : (
        <>
          <TimelineView ref={timeline} place={place} target={target} />
          <Column>
            <TypingLine place={place} />
          </Column>
          <ComposerDock place={place} onSent={() => timeline.current?.afterSend()} />
        </>
      )}
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors }) => ({ pane: { flex: 1, backgroundColor: colors.page } }));
