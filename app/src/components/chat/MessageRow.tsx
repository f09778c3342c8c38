import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineRow } from '@/hooks/chat/timelineRows';
import { useMyId } from '@/hooks/session/useWorkspace';
import { makeStyles } from '@/theme';
import { Column } from './Column';
import { DayDivider } from './DayDivider';
import { Divider } from './Divider';
import { MessageBody } from './MessageBody';
import { MessageFooter } from './MessageFooter';
import { SenderLine } from './SenderLine';
import { SystemLine } from './SystemLine';

type MessageRowProps = Omit<TimelineRow, 'key'>;

/** One message with the dividers above it: mine in a bubble on the right, other people's under their name. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, opensDay, opensUnread, opensGroup, closesGroup } = props;
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { senderId, createdAt, system } = message;
  const mine = senderId === useMyId();
  return (
    <Column>
      {opensDay && <DayDivider at={createdAt} />}
      {opensUnread && <Divider accent label={t('new')} />}
      {system ? (
        <View style={styles.system}>
          <SystemLine event={system} actorId={senderId} />
        </View>
      ) : (
        <View role="article" style={[opensGroup ? styles.first : styles.next, mine && styles.mine]}>
          {opensGroup && !mine && <SenderLine senderId={senderId} at={createdAt} />}
          <MessageBody message={message} mine={mine} />
          <MessageFooter message={message} showTime={mine && closesGroup} />
        </View>
      )}
    </Column>
  );
});

const useStyles = makeStyles(({ space }) => ({
  system: { paddingTop: space.md },
  first: { paddingTop: space.lg },
  next: { paddingTop: space.xs },
  mine: { alignItems: 'flex-end' },
}));
