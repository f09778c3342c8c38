import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/config/screens';
import { MeetingPage } from '@/views/meetings/MeetingPage';
import { MeetingView } from '@/views/meetings/MeetingView';

/** One meeting, at an address of its own. */
export function MeetingScreen({ route }: ScreenProps<'Meeting'>): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <MeetingPage title={t('titles.Meeting')} meetingId={route.params.meetingId}>
      {(meeting) => <MeetingView key={meeting.id} meeting={meeting} />}
    </MeetingPage>
  );
}
