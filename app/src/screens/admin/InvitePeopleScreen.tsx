import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPage } from '@/views/admin/AdminPage';
import { InvitePeopleView } from '@/views/staff/InvitePeopleView';

/** Where an administrator invites one colleague at a time. */
export function InvitePeopleScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <AdminPage title={t('titles.InvitePeople')}>
      <InvitePeopleView />
    </AdminPage>
  );
}
