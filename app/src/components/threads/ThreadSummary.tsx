import type { Message } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useConversationFact } from '@/hooks/messaging/useConversationFact';
import { makeStyles } from '@/theme';
import { RowButton } from '../actions/RowButton';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';

const facesShown = 3;

interface ThreadSummaryProps {
  root: Pick<Message, 'id' | 'conversationId'>;
  replies: NonNullable<Message['replies']>;
  onPress: () => void;
}

/** How many replies a message has, from whom, and how many are new to me. */
export function ThreadSummary({ root, replies: { count, userIds }, onPress }: ThreadSummaryProps): ReactElement {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const names = userIds.slice(0, facesShown).map(usePersonName());
  const unread = useConversationFact(
    root.conversationId,
    ({ unreadThreads }) => unreadThreads.find(({ threadId }) => threadId === root.id)?.unreadCount,
  );
  const total = t('thread.replies', { count });
  const news = unread ? t('thread.unread', { count: unread }) : undefined;
  const label = [total, news, t('thread.from', { names: names.join(', ') })].filter(Boolean).join(', ');
  return (
    <RowButton aria-label={label} onPress={onPress} style={styles.summary}>
      <View style={styles.faces}>
        {names.map((name, index) => (
          <Avatar key={userIds[index]} userId={userIds[index]} name={name} size="sm" />
        ))}
      </View>
      <Text variant="label" tone="accent">
        {total}
      </Text>
      {news && (
        <Text variant="tiny" tone="onFill" style={styles.news}>
          {news}
        </Text>
      )}
    </RowButton>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  summary: { flexWrap: 'wrap', alignContent: 'center' },
  faces: { flexDirection: 'row', gap: space.xxs },
  news: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
