import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { isPassing } from '@/api/failure';
import { Transport } from '@/api/transport';
import { EntryForm } from '@/components/account/EntryForm';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { Notice } from '@/components/common/Notice';
import type { ScreenProps } from '@/config/screens';
import { useEntryRequest } from '@/hooks/account/useEntryRequest';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { useSession } from '@/stores/sessionStore';
import { fullTime } from '@/utils/listTime';
import { GuestView } from '@/views/meetingRoom/GuestView';
import { SignedInLinkView } from '@/views/meetingRoom/SignedInLinkView';

/** Where a meeting's link leads. It needs no account. */
export function JoinScreen({ route: { params } }: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const { serverUrl, phase } = useSession();
  const { code } = params;
  const { data, error, refetch } = useEntryRequest(['meeting link', code], () =>
    new Transport(serverUrl).send(routes.describeJoinLink, { params: { code } }),
  );
  const lookAgain = (): void => void refetch();
  usePageTitle(data?.title ?? t('meeting'));
  if (!data) {
    if (!error) return <LoadingState />;
    if (isPassing(error)) return <ErrorState message={describeFailure(error)} onRetry={lookAgain} />;
    return <EmptyState icon="link-outline" message={t('link.wrong')} detail={t('link.wrongHelp')} />;
  }
  const { id, title, state } = data;
  const when = t('link.when', { time: fullTime(data.startAt) });
  if (state === 'ended' || state === 'cancelled') {
    return (
      <EntryForm title={title} intro={when}>
        <Notice message={t(`endings.${state}`)} />
      </EntryForm>
    );
  }
  const link = { serverUrl, code, title, when, onOver: lookAgain };
  return phase === 'signedIn' ? (
    <SignedInLinkView key={id} meetingId={id} {...link} />
  ) : (
    <GuestView key={id} {...link} />
  );
}
