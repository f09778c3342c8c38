import { badgeCount, type Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Preview } from '@/hooks/conversations/usePreview';
import { useChatPartner } from '@/hooks/messaging/useChatPartner';
import { usePresenceLine } from '@/hooks/presence/usePresenceLine';
import { largeText, makeStyles } from '@/theme';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ConversationAvatar } from './ConversationAvatar';
import { ListRow } from './ListRow';
import { PreviewLine } from './PreviewLine';

interface ConversationRowProps {
  /** Undefined for one that is gone and still holds my text. */
  conversation: Conversation | undefined;
  title: string;
  time?: string;
  preview: Preview;
  current: boolean;
  onPress: () => void;
  onMenu?: () => void;
}

/** One conversation in the Messages list. An accent count is part of the tab's badge, and a grey one is not. */
export function ConversationRow({ conversation, title, time, preview, ...row }: ConversationRowProps): ReactElement {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const { unreadCount = 0, mentionCount = 0, notify, favourite } = conversation ?? {};
  const alerting = conversation ? badgeCount(conversation) : 0;
  const state = preview.state && t(preview.threadId ? 'preview.threadDraft' : `preview.${preview.state}`);
  const presence = usePresenceLine(useChatPartner(conversation));
  const spoken = [
    title,
    unreadCount > 0 && t('list.unread', { count: unreadCount }),
    mentionCount > 0 && t('list.mentions', { count: mentionCount }),
    notify === 'off' && t('list.muted'),
    favourite && t('list.favourite'),
    preview.hiddenDraft && t('list.hasDraft'),
    state,
    [preview.lead, preview.text].filter(Boolean).join(' '),
    time,
    presence,
  ];
  const when = (
    <Text variant="caption" tone="secondary">
      {time}
    </Text>
  );
  return (
    <ListRow
      {...row}
      aria-label={spoken.filter(Boolean).join(', ')}
      leading={<ConversationAvatar conversation={conversation} title={title} />}
    >
      <View style={styles.line}>
        <View style={styles.words}>
          <Text weight={unreadCount > 0 ? 'semibold' : 'regular'} numberOfLines={1} style={styles.shrinking}>
            {title}
          </Text>
          {favourite && <Icon name="star" size="xs" tone="accent" />}
          {notify === 'off' && <Icon name="notifications-off-outline" size="xs" tone="secondary" />}
        </View>
        {!largeText && when}
      </View>
      <View style={styles.line}>
        <PreviewLine preview={preview} stateLabel={state} />
        {preview.hiddenDraft && <Icon name="pencil" size="xs" tone="danger" />}
        <Badge count={alerting || unreadCount} mention={mentionCount > 0} quiet={alerting === 0} />
      </View>
      {largeText && when}
    </ListRow>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinking: { flexShrink: 1 },
}));
