import type { Conversation } from '@bpc/protocol';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { concealed } from '@/device/concealed';
import { hasKeys } from '@/device/typing';
import { useMessageLink } from '@/hooks/chat/useMessageLink';
import { useLayout } from '@/hooks/shell/useLayout';
import { changeMode } from '@/stores/composerStore';
import { makeStyles } from '@/theme';
import { ThreadView } from '../threads/ThreadView';
import { ConversationView } from './ConversationView';

interface ConversationPanesProps {
  conversation: Conversation;
  threadId?: string;
  /** A message to lead to. */
  messageId?: string;
  onBack?: () => void;
}

/** A conversation with its open thread: side by side where both fit, and otherwise the thread on top. */
export function ConversationPanes({ conversation, threadId, messageId, onBack }: ConversationPanesProps): ReactElement {
  const styles = useStyles();
  const { roomy } = useLayout();
  const { target, finding } = useMessageLink(conversation.id, messageId, threadId);
  const covered = Boolean(threadId) && !roomy;
  const hadThread = useRef(false);
  useEffect(() => {
    // The focus would otherwise go with the closed pane.
    if (hadThread.current && !threadId && hasKeys()) changeMode(conversation.id, { summoned: true });
    hadThread.current = Boolean(threadId);
  }, [threadId, conversation.id]);
  return (
    <View style={styles.panes}>
      <View style={styles.room} {...(covered && concealed)}>
        <ConversationView
          conversation={conversation}
          openThreadId={threadId}
          target={target?.threadId ? undefined : target}
          finding={finding}
          covered={covered}
          onBack={onBack}
        />
      </View>
      {threadId ? (
        <View style={roomy ? styles.side : StyleSheet.absoluteFill}>
          <ThreadView
            key={threadId}
            conversation={conversation}
            threadId={threadId}
            target={target?.threadId === threadId ? target : undefined}
          />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, line }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  room: { flex: 1 },
  side: { width: size.sidePane, borderLeftWidth: line.thin, borderColor: colors.border },
}));
