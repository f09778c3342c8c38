import type { RouteAnswer, routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { isRefusedAs } from '@/api/failure';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { useEntryRequest } from '@/hooks/account/useEntryRequest';
import { describeLink } from '@/sync/entry';
import { DeadEndView } from '@/views/shell/DeadEndView';

type Link = RouteAnswer<typeof routes.describeLink>;
export type PersonalLink = Exclude<Link, { purpose: 'setup' }>;

interface LinkGateProps {
  serverUrl: string;
  token: string;
  /** What to do about a link that no longer works. */
  advice: string;
  /** Gives false for a link of the wrong kind. */
  children: (link: Link) => ReactElement | false;
}

/** Asks the server about a one-time link, so that nobody fills in a form that cannot be sent. */
export function LinkGate({ serverUrl, token, advice, children }: LinkGateProps): ReactElement {
  const { t } = useTranslation('account');
  const { data, error, isFetching, refetch } = useEntryRequest([serverUrl, token], () =>
    describeLink(serverUrl, token),
  );
  if (isFetching) return <LoadingState />;
  if (error && !isRefusedAs(error, 'link_expired', 'invalid')) {
    return <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} />;
  }
  return (data && children(data)) || <DeadEndView title={t('link.expiredTitle')} message={advice} />;
}
