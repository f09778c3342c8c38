import type { Conversation } from '@bpc/protocol';
import { type ReactElement, useMemo, useRef } from 'react';
import { AboveKeyboard } from '@/device/keyboard';
import { makeStyles } from '@/theme';
import { ComposerDock } from '../composer/ComposerDock';
import { OfflineBar } from '../shell/OfflineBar';
import { ConversationHeader } from './ConversationHeader';
import { ConversationStart } from './ConversationStart';
import { type TimelineHandle, TimelineView } from './TimelineView';

interface ConversationViewProps {
  conversation: Conversation;
  onBack?: () => void;
}

/** A conversation that I am in: its header, messages and composer. */
export function ConversationView({ conversation, onBack }: ConversationViewProps): ReactElement {
  const timeline = useRef<TimelineHandle>(null);
  const place = useMemo(() => ({ conversationId: conversation.id }), [conversation.id]);
  return (
    <AboveKeyboard style={useStyles().pane}>
      <ConversationHeader conversation={conversation} onBack={onBack} />
      <OfflineBar />
      <TimelineView ref={timeline} place={place} start={<ConversationStart conversation={conversation} />} />
      <ComposerDock place={place} onSent={() => timeline.current?.showLatest()} />
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(() => ({ pane: { flex: 1 } }));
