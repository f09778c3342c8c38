import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '@/hooks/session/useRequest';
import { AdminPage } from '@/views/admin/AdminPage';
import { UsualHoursForm } from '@/views/hours/UsualHoursForm';
import { Unanswered } from '@/views/shell/Unanswered';

/** The hours that apply to everyone who has not set their own. */
export function UsualHoursScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const request = useRequest(routes.getUsualHours, undefined, { staleTime: 0 });
  return (
    <AdminPage title={t('titles.UsualHours')}>
      {request.data ? <UsualHoursForm saved={request.data} /> : <Unanswered request={request} />}
    </AdminPage>
  );
}
