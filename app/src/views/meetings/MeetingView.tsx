import { hasFailedMail, isOver, type Meeting, type Person } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SoundCard } from '@/components/callList/SoundCard';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { MeetingStateLabel } from '@/components/meetings/MeetingStateLabel';
import { CopyRow } from '@/components/people/CopyRow';
import { MemberList } from '@/components/rooms/MemberList';
import { useToday } from '@/hooks/conversations/useToday';
import { useJoinMeeting } from '@/hooks/meetingRoom/useJoinMeeting';
import { useMeetingActions } from '@/hooks/meetings/useMeetingActions';
import { useConversation } from '@/hooks/messaging/useConversation';
import { usePeople } from '@/hooks/session/usePeople';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';
import { meetingTime } from '@/utils/meetingTime';
import { localTimeZone, zoneCity } from '@/utils/places';

interface MeetingViewProps {
  meeting: Meeting;
}

/** A meeting's time, link, people and recordings, and what its host can do to it. */
export function MeetingView({ meeting }: MeetingViewProps): ReactElement {
  const { t } = useTranslation(['meetings', 'calls']);
  const styles = useStyles();
  const goTo = useGoTo();
  const join = useJoinMeeting();
  const people = usePeople();
  const { addToCalendar, cancel, deleteRecording } = useMeetingActions(meeting);
  const { id: meetingId, title, state, hostId, inviteeIds, guestEmails, recordings } = meeting;
  const conversation = useConversation(meeting.conversationId ?? '');
  const isHost = useMyId() === hostId;
  const isOpen = !isOver(meeting);
  const peopleAmong = (ids: string[]): Person[] => ids.flatMap((id) => people.get(id) ?? []);
  return (
    <FormScroll>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text>{meetingTime(meeting, useToday())}</Text>
        <Text variant="small" tone="secondary">
          {t('detail.zone', { city: zoneCity(localTimeZone()) })}
        </Text>
        {isOpen && meeting.recordingEnabled && (
          <Text variant="small" tone="secondary">
            {t('detail.willRecord')}
          </Text>
        )}
        <MeetingStateLabel state={state} />
      </View>
      {isHost && hasFailedMail(meeting) && (
        <Notice kind="error" message={t('detail.mailFailed', { addresses: meeting.failedMails.join(', ') })} />
      )}
      {isOpen && <Button icon="videocam" label={t('join')} onPress={() => join(meetingId)} />}
      {recordings.map((recording, index) => (
        <SoundCard
          key={recording.id}
          sound={recording}
          title={t('calls:recording.title')}
          name={t('calls:recording.name', { number: index + 1 })}
          onDelete={isHost ? () => deleteRecording(recording.id) : undefined}
        />
      ))}
      <View>
        {isOpen && <CopyRow icon="link-outline" value={meeting.joinUrl} detail={t('detail.link')} />}
        {isOpen && <SettingRow icon="calendar-outline" label={t('detail.calendar')} onPress={addToCalendar} />}
        {conversation && (
          <SettingRow
            chevron
            icon="chatbubbles-outline"
            label={t('detail.conversation')}
            onPress={() => goTo('Conversation', { conversationId: conversation.id })}
          />
        )}
        {isHost && isOpen && (
          <SettingRow
            chevron
            icon="create-outline"
            label={t('detail.edit')}
            onPress={() => goTo('EditMeeting', { meetingId })}
          />
        )}
        {isHost && state === 'scheduled' && (
          <SettingRow danger icon="close-circle-outline" label={t('cancel.label')} onPress={cancel} />
        )}
      </View>
      <Section title={t('detail.host')}>
        <MemberList members={peopleAmong([hostId])} />
      </Section>
      {inviteeIds.length + guestEmails.length > 0 && (
        <Section title={t('detail.people')}>
          <MemberList members={peopleAmong(inviteeIds)} />
          {guestEmails.map((address) => (
            <SettingRow key={address} icon="mail-outline" label={address} detail={t('detail.guest')} />
          ))}
        </Section>
      )}
    </FormScroll>
  );
}

const useStyles = makeStyles(({ space }) => ({ heading: { gap: space.xs } }));
