import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSaved } from '@/hooks/saved/useSaved';
import type { ShownMessage } from '@/sync/outbox/entry';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { FailureNote } from './FailureNote';
import { MessageMarks } from './MessageMarks';
import { SentTime } from './SentTime';

interface MessageFooterProps {
  message: ShownMessage;
  showTime: boolean;
}

/** Under a message: its marks, and how its delivery stands or its time. */
export function MessageFooter({ message, showTime }: MessageFooterProps): ReactElement | null {
  const { t } = useTranslation(['chat', 'actions']);
  const styles = useStyles();
  const { id, unsent, createdAt, editedAt, deletedAt, pin } = message;
  const { saved, remindAt } = useSaved(id);
  if (unsent?.failure) return <FailureNote entry={unsent} reason={unsent.failure.message} />;
  const marked = !deletedAt && (saved || pin !== undefined);
  const edited = !deletedAt && editedAt !== null;
  if (!unsent && !showTime && !marked && !edited) return null;
  return (
    <View style={styles.footer}>
      {marked && <MessageMarks pin={pin} saved={saved} remindAt={remindAt} />}
      {edited && (
        <Text variant="caption" tone="faint">
          {t('actions:marks.edited')}
        </Text>
      )}
      {unsent && <Icon name="time-outline" size="xs" tone="faint" label={t('message.pending')} />}
      {!unsent && showTime && <SentTime at={createdAt} />}
    </View>
  );
}

const useStyles = makeStyles(({ space, typography }) => ({
  footer: {
    // As tall with the clock as with the time, so that nothing moves when a message is confirmed.
    minHeight: typography.caption.lineHeight,
    maxWidth: '100%',
    marginTop: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.sm,
  },
}));
