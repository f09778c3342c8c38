import { isBlank, mentionsPerson } from '@bpc/protocol';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineRow } from '@/hooks/chat/timelineRows';
import { useTimelineScope } from '@/hooks/chat/useTimelineScope';
import { useMyId } from '@/hooks/session/useWorkspace';
import { makeStyles } from '@/theme';
import { ActionableRow } from '../actions/ActionableRow';
import { UnsentFiles } from '../attaching/UnsentFiles';
import { MessageCard } from '../cards/MessageCard';
import { MessageFiles } from '../files/MessageFiles';
import { UrgentMark } from '../hours/UrgentMark';
import { SeenBy } from '../presence/SeenBy';
import { ThreadOrigin } from '../threads/ThreadOrigin';
import { Column } from './Column';
import { DayDivider } from './DayDivider';
import { Divider } from './Divider';
import { MessageBody } from './MessageBody';
import { MessageFooter } from './MessageFooter';
import { MessageQuote } from './MessageQuote';
import { MessageResponses } from './MessageResponses';
import { SenderLine } from './SenderLine';
import { SystemLine } from './SystemLine';

type MessageRowProps = Omit<TimelineRow, 'key'>;

/** One message with the dividers above it: mine in a bubble on the right, other people's under their name. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, opensDay, opensUnread, opensGroup, closesGroup, isLastOwn } = props;
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const scope = useTimelineScope();
  const myId = useMyId();
  const { id, conversationId, senderId, createdAt, system, card, body, quote, threadId, reactions, replies } = message;
  const subject = { message, scope };
  // A card belongs to the room, so mine stands under my name like anyone else's.
  const mine = senderId === myId && message.kind === 'text';
  const headed = opensGroup && !mine;
  // An edit that came too late keeps its text on screen, to be copied.
  const deleted = message.deletedAt !== null && message.unsent?.action.type !== 'edit';
  const forwarded = quote !== undefined && quote.conversationId !== conversationId;
  const mention = !mine && !deleted && mentionsPerson(message, myId) ? 'mention' : undefined;
  return (
    <Column>
      {opensDay && <DayDivider at={createdAt} />}
      {opensUnread && <Divider accent label={t('new')} />}
      {system ? (
        <View style={styles.system}>
          <SystemLine event={system} actorId={senderId} />
        </View>
      ) : (
        <View style={opensGroup && (mine ? styles.firstOfMine : styles.first)}>
          <ActionableRow
            subject={subject}
            mine={mine}
            headed={headed}
            tint={scope.highlightedId === id ? 'highlight' : mention}
          >
            {headed && <SenderLine senderId={senderId} appName={message.appName} at={createdAt} />}
            {message.urgent && !deleted && <UrgentMark />}
            {threadId && !scope.place.threadId && <ThreadOrigin rootId={threadId} />}
            {quote && !forwarded && <MessageQuote messageId={id} quote={quote} forwarded={false} />}
            {card && !deleted ? (
              <MessageCard card={card} message={message} />
            ) : (
              (deleted || !isBlank(body)) && <MessageBody body={body} deleted={deleted} inBubble={mine} />
            )}
            {message.unsent && <UnsentFiles entry={message.unsent} />}
            {message.attachments && !message.deletedAt && (
              <MessageFiles messageId={id} files={message.attachments} mine={mine} />
            )}
            {forwarded && <MessageQuote messageId={id} quote={quote} forwarded />}
            {reactions?.length || replies?.count ? <MessageResponses subject={subject} mine={mine} /> : null}
            <MessageFooter message={message} showTime={mine && closesGroup} />
            {isLastOwn && <SeenBy message={message} />}
          </ActionableRow>
        </View>
      )}
    </Column>
  );
});

const useStyles = makeStyles(({ space }) => ({
  system: { paddingTop: space.md },
  first: { paddingTop: space.sm },
  firstOfMine: { paddingTop: space.md },
}));
