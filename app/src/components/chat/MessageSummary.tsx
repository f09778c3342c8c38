import type { Message } from '@bpc/protocol';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSenderName } from '@/hooks/chat/usePersonName';
import { useToday } from '@/hooks/conversations/useToday';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useMessageGist } from '@/hooks/messaging/useMessageGist';
import { largeText, makeStyles } from '@/theme';
import { listTime } from '@/utils/listTime';
import { Avatar } from '../common/Avatar';
import { Dot } from '../common/Dot';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { appIcon } from './AppSender';

interface MessageSummaryProps {
  message: Message;
  onPress: () => void;
  /** Whose name and avatar lead the row, if not the sender's. */
  personId?: string;
  /** The time shown, if not when it was sent. */
  at?: string;
  /** Words the line about where it is, given the place's name. Null leaves the line out. */
  where?: ((place: string) => string) | null;
  /** In place of the plain text, as for highlighted matches. */
  preview?: ReactNode;
  /** What a screen reader hears in place of the plain text. */
  spoken?: string;
  /** Further lines under the text. */
  details?: ReactNode;
  /** The row's element, for a field that points at it. */
  id?: string;
  /** Reached by the arrow keys. */
  current?: boolean;
  unread?: boolean;
  /** A control beside the row. */
  trailing?: ReactNode;
  /** Controls under the text. */
  footer?: ReactNode;
}

/** A message as a row in a list: who, where, when, and how it begins. */
export function MessageSummary(props: MessageSummaryProps): ReactElement {
  const { message, personId = message.senderId, at = message.createdAt, where, unread, trailing, footer } = props;
  const { t } = useTranslation('inbox', { keyPrefix: 'summary' });
  const styles = useStyles();
  const sender = personId === message.senderId ? message : { senderId: personId };
  const name = useSenderName()(sender);
  const time = listTime(at, useToday());
  const gist = useMessageGist()(message);
  const titleOf = useConversationTitle();
  const conversation = useConversation(message.conversationId);
  const named = conversation && (conversation.kind === 'room' || conversation.memberCount > 2);
  const place = named ? titleOf(conversation) : t('direct');
  const context = where === null ? '' : (where?.(place) ?? t(message.threadId ? 'inThread' : 'in', { place }));
  return (
    <View style={styles.frame}>
      <View style={styles.beside}>
        <Touchable
          aria-label={[name, unread && t('unread'), context, props.spoken ?? gist, time].filter(Boolean).join(', ')}
          onPress={props.onPress}
          id={props.id}
          aria-current={props.current}
          style={[styles.row, props.current && styles.current]}
        >
          <Avatar
            userId={personId}
            name={name}
            size="md"
            icon={personId === message.senderId && message.appName ? appIcon : undefined}
          />
          <View style={styles.grow}>
            <View style={styles.line}>
              <Text variant="label" weight={unread ? 'bold' : 'medium'} numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              {unread && <Dot />}
              <Text variant="caption" tone="secondary">
                {time}
              </Text>
            </View>
            {context ? (
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {context}
              </Text>
            ) : null}
            <Text prose variant="small" numberOfLines={2} style={styles.preview}>
              {props.preview ?? gist}
            </Text>
            {props.details}
          </View>
        </Touchable>
        {trailing}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  frame: { marginHorizontal: space.sm },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.md,
    outlineOffset: -line.thick,
  },
  current: { backgroundColor: colors.selected },
  grow: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: largeText ? { width: '100%' } : { flex: 1 },
  preview: { marginTop: space.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginLeft: size.avatar.md + 2 * space.md,
  },
}));
