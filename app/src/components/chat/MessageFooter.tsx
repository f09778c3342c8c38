import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ShownMessage } from '@/sync/outbox/entry';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { FailureNote } from './FailureNote';
import { SentTime } from './SentTime';

interface MessageFooterProps {
  message: ShownMessage;
  showTime: boolean;
}

/** Under a message: how its delivery stands, or its time. */
export function MessageFooter({ message, showTime }: MessageFooterProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { unsent, createdAt } = message;
  if (unsent?.failure) return <FailureNote entry={unsent} reason={unsent.failure.message} />;
  if (!unsent && !showTime) return null;
  return (
    <View style={styles.footer}>
      {unsent ? (
        <Icon name="time-outline" size="xs" tone="faint" label={t('message.pending')} />
      ) : (
        <SentTime at={createdAt} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space, typography }) => ({
  // As tall with the clock as with the time, so that nothing moves when a message is confirmed.
  footer: { minHeight: typography.caption.lineHeight, marginTop: space.xs, justifyContent: 'center' },
}));
