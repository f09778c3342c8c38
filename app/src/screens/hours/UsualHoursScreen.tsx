import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { useRequest } from '@/hooks/session/useRequest';
import { AdminPage } from '@/views/admin/AdminPage';
import { UsualHoursForm } from '@/views/hours/UsualHoursForm';

/** The hours that apply to everyone who has not set their own. */
export function UsualHoursScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const { data, error, refetch } = useRequest(routes.getUsualHours, undefined, { staleTime: 0 });
  const waiting = error ? (
    <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} />
  ) : (
    <LoadingState />
  );
  return <AdminPage title={t('titles.UsualHours')}>{data ? <UsualHoursForm saved={data} /> : waiting}</AdminPage>;
}
