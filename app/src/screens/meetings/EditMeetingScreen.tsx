import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import type { ScreenProps } from '@/config/screens';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { MeetingFormView } from '@/views/meetings/MeetingFormView';
import { MeetingPage } from '@/views/meetings/MeetingPage';

/** The host's form for a meeting. */
export function EditMeetingScreen({ route }: ScreenProps<'EditMeeting'>): ReactElement {
  const { t } = useTranslation(['shell', 'meetings']);
  const myId = useMyId();
  const goBack = useGoBack();
  return (
    <MeetingPage title={t('titles.EditMeeting')} meetingId={route.params.meetingId}>
      {(meeting) =>
        meeting.hostId === myId ? (
          <MeetingFormView key={meeting.id} meeting={meeting} onSaved={goBack} />
        ) : (
          <EmptyState message={t('meetings:form.hostOnly')} />
        )
      }
    </MeetingPage>
  );
}
