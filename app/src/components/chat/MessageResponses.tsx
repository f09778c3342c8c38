import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openMessageDialog, type Subject } from '@/hooks/actions/messageDialog';
import { useReactions } from '@/hooks/actions/useReactions';
import { useConversationFact } from '@/hooks/messaging/useConversationFact';
import { makeStyles } from '@/theme';
import { ReactionChip } from '../actions/ReactionChip';
import { ThreadSummary } from '../threads/ThreadSummary';

interface MessageResponsesProps {
  subject: Subject;
  mine: boolean;
}

/** What others made of a message: its reactions and its thread. */
export function MessageResponses({ subject, mine }: MessageResponsesProps): ReactElement {
  const { message, scope } = subject;
  const styles = useStyles();
  const { toggle } = useReactions(message);
  const archived = useConversationFact(message.conversationId, (conversation) => conversation.archived);
  const showWho = (): void => openMessageDialog('reactors', subject);
  return (
    <View style={[styles.line, mine && styles.mine]}>
      {message.reactions?.map((reaction) => (
        <ReactionChip
          key={reaction.emoji}
          reaction={reaction}
          side={mine ? 'right' : 'left'}
          onPress={archived ? showWho : () => toggle(reaction.emoji)}
          onShowWho={showWho}
        />
      ))}
      {message.replies?.count && !scope.place.threadId ? (
        <ThreadSummary root={message} replies={message.replies} onPress={() => scope.openThread(message.id)} />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  mine: { justifyContent: 'flex-end' },
}));
