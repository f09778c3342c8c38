import { type Conversation, totalCounts } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { UnreadRepliesBar } from '@/components/threads/UnreadRepliesBar';
import { useEngine } from '@/hooks/session/useWorkspace';
import { useOpenThread } from '@/hooks/threads/useOpenThread';
import { makeStyles } from '@/theme';
import { UnreadThreadRow } from './UnreadThreadRow';

interface UnreadRepliesProps {
  conversation: Conversation;
  openThreadId?: string;
}

/** Leads to the threads with unread replies, whose roots may be far out of view. A single one opens at once. */
export function UnreadReplies({ conversation, openThreadId }: UnreadRepliesProps): ReactElement | null {
  const { t } = useTranslation('threads');
  const styles = useStyles();
  const { readMarks } = useEngine();
  const { id: conversationId, lastSeq } = conversation;
  const openThread = useOpenThread(conversationId);
  const [listing, setListing] = useState(false);
  const threads = conversation.unreadThreads.filter(({ threadId }) => threadId !== openThreadId);
  const [first, second] = threads;
  if (!first && listing) setListing(false);
  if (!first) return null;

  function open(threadId: string): void {
    setListing(false);
    openThread(threadId);
  }
  function markAllRead(): void {
    for (const { threadId } of threads) readMarks.markRead({ conversationId, threadId }, lastSeq);
  }

  const replies = t('newReplies', { count: totalCounts(threads).unreadCount });
  return (
    <>
      <UnreadRepliesBar
        label={t('inThreads', { replies, count: threads.length })}
        onPress={() => (second ? setListing(true) : open(first.threadId))}
      />
      <Sheet visible={listing} title={t('unreadTitle')} onClose={() => setListing(false)}>
        <View style={styles.rows}>
          {threads.map((thread) => (
            <UnreadThreadRow key={thread.threadId} conversationId={conversationId} thread={thread} onOpen={open} />
          ))}
        </View>
        <Button variant="secondary" label={t('markRead')} onPress={markAllRead} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ rows: { marginHorizontal: space.xs - space.xl } }));
