import type { Conversation } from '@bpc/protocol';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Column } from '@/components/chat/Column';
import { LoadingState } from '@/components/common/LoadingState';
import { TypingLine } from '@/components/presence/TypingLine';
import { AboveKeyboard } from '@/device/keyboard';
import type { Target } from '@/hooks/chat/useMessageLink';
import { makeStyles } from '@/theme';
import { ComposerDock } from '../composer/ComposerDock';
import { SharingOffer } from '../customers/SharingOffer';
import { OfflineBar } from '../shell/OfflineBar';
import { UnreadReplies } from '../threads/UnreadReplies';
import { ConversationHeader } from './ConversationHeader';
import { ConversationStart } from './ConversationStart';
import { type TimelineHandle, TimelineView } from './TimelineView';

interface ConversationViewProps {
  conversation: Conversation;
  openThreadId?: string;
  target?: Target;
  /** A linked message is being looked up. */
  finding: boolean;
  covered: boolean;
  onBack?: () => void;
}

/** A conversation that I am in: its header, messages and composer. */
export function ConversationView(props: ConversationViewProps): ReactElement {
  const { conversation, openThreadId, target, finding, covered, onBack } = props;
  const styles = useStyles();
  const timeline = useRef<TimelineHandle>(null);
  const place = useMemo(() => ({ conversationId: conversation.id }), [conversation.id]);
  // Opened by a link, the timeline waits to learn where to start.
  const [waiting, setWaiting] = useState(finding);
  if (waiting && !finding) setWaiting(false);
  return (
    <AboveKeyboard style={styles.pane}>
      <ConversationHeader conversation={conversation} onBack={onBack} />
      {!covered && <OfflineBar besideList />}
      <SharingOffer room={conversation} />
      <UnreadReplies conversation={conversation} openThreadId={openThreadId} />
      {waiting ? (
        <LoadingState />
      ) : (
        <TimelineView
          ref={timeline}
          place={place}
          target={target}
          covered={covered}
          start={<ConversationStart conversation={conversation} />}
        />
      )}
      <Column>
        <TypingLine place={place} />
      </Column>
      <ComposerDock place={place} onSent={() => timeline.current?.afterSend()} />
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(() => ({ pane: { flex: 1 } }));
