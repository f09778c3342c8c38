import { hasFailedMail, type Meeting } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useMyId } from '@/hooks/session/useWorkspace';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { meetingTime } from '@/utils/meetingTime';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { ListRow } from '../conversations/ListRow';
import { MeetingStateLabel } from './MeetingStateLabel';

interface MeetingRowProps {
  meeting: Meeting;
  today: number;
  current: boolean;
  onPress: () => void;
}

/** A meeting in the list: what, when and whose. */
export function MeetingRow({ meeting, today, ...row }: MeetingRowProps): ReactElement {
  const { t } = useTranslation('meetings');
  const styles = useStyles();
  const nameOf = usePersonName();
  const { title, hostId, state, recordings } = meeting;
  const isHost = useMyId() === hostId;
  return (
    <ListRow {...row} leading={<Avatar name={title} icon="videocam-outline" />}>
      <View style={styles.line}>
        <Text numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {state !== 'ended' && <MeetingStateLabel state={state} />}
      </View>
      <Text variant="small" tone="secondary">
        {meetingTime(meeting, today)}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {joinFacts([recordings.length > 0 && t('list.recorded'), nameOf(hostId)])}
      </Text>
      {isHost && hasFailedMail(meeting) && (
        <Text variant="caption" tone="danger">
          {t('list.mailFailed')}
        </Text>
      )}
    </ListRow>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
