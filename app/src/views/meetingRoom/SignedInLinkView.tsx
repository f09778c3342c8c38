import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { isPassing } from '@/api/failure';
import { EntryForm } from '@/components/account/EntryForm';
import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { useEntryRequest } from '@/hooks/account/useEntryRequest';
import { useJoinMeeting } from '@/hooks/meetingRoom/useJoinMeeting';
import { useApi } from '@/hooks/session/useWorkspace';
import { useGoToStart } from '@/hooks/shell/useGoToStart';
import { GuestView, type GuestViewProps } from './GuestView';

interface SignedInLinkViewProps extends GuestViewProps {
  meetingId: string;
}

/** Someone who may see the meeting joins as themselves. Anyone else is a guest, signed in or not. */
export function SignedInLinkView({ meetingId, ...link }: SignedInLinkViewProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const api = useApi();
  const join = useJoinMeeting();
  const goToStart = useGoToStart();
  const { data, error, refetch } = useEntryRequest(['my meeting', meetingId], () =>
    api.call(routes.getMeeting, { params: { id: meetingId } }),
  );
  if (isPassing(error)) return <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} />;
  if (error) return <GuestView {...link} />;
  if (!data) return <LoadingState />;
  const enter = (): void => {
    join(meetingId);
    goToStart();
  };
  return (
    <EntryForm title={link.title} intro={link.when}>
      <Button icon="videocam-outline" label={t('link.join')} onPress={enter} />
    </EntryForm>
  );
}
