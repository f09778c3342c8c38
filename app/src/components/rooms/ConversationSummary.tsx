import type { ConversationInfo } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';
import { ConversationAvatar } from '../conversations/ConversationAvatar';

interface ConversationSummaryProps {
  conversation: ConversationInfo;
  title: string;
}

/** A conversation's name and description, for those who cannot edit them. */
export function ConversationSummary({ conversation, title }: ConversationSummaryProps): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'kinds' });
  const styles = useStyles();
  const kind = t(conversation.open ? 'open' : 'private');
  return (
    <View style={styles.summary}>
      <ConversationAvatar conversation={conversation} title={title} size="xl" />
      <Text role="heading" aria-level={2} variant="heading" centered style={styles.words}>
        {title}
      </Text>
      {conversation.kind === 'room' && (
        <Text variant="small" tone="secondary" centered>
          {conversation.announcement ? t('announcement', { kind }) : kind}
        </Text>
      )}
      {conversation.description ? (
        <Text tone="secondary" centered selectable style={styles.words}>
          {conversation.description}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  summary: { alignItems: 'center', gap: space.sm },
  words: { alignSelf: 'stretch' },
}));
