import type { Meeting } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersonName } from '@/hooks/chat/usePersonName';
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
  const nameOf = usePersonName();
  const { title, hostId, state, recordings } = meeting;
  return (
    <ListRow
      {...row}
      leading={<Avatar name={title} icon="videocam-outline" />}
      trailing={state !== 'ended' && <MeetingStateLabel state={state} />}
    >
      <Text numberOfLines={1}>{title}</Text>
      <Text variant="small" tone="secondary">
        {meetingTime(meeting, today)}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {[recordings.length > 0 && t('list.recorded'), nameOf(hostId)].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}
