import type { Meeting } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { useMeeting } from '@/hooks/meetings/useMeeting';
import { ListPlaceholder } from '../shell/ListPlaceholder';
import { ScreenTop } from '../shell/ScreenTop';

interface MeetingPageProps {
  title: string;
  meetingId: string;
  children: (meeting: Meeting) => ReactElement;
}

/** A page about one meeting, which says so while that is loading or missing. */
export function MeetingPage({ title, meetingId, children }: MeetingPageProps): ReactElement {
  const { t } = useTranslation('meetings');
  const { meeting, gone, request } = useMeeting(meetingId);
  const Missing = gone ? EmptyState : ListPlaceholder;
  return (
    <Page>
      <ScreenTop title={title} />
      {meeting ? children(meeting) : <Missing request={request} icon="videocam-outline" message={t('detail.gone')} />}
    </Page>
  );
}
