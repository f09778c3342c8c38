import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPage } from '@/views/admin/AdminPage';
import { ImportView } from '@/views/staff/ImportView';

/** Where an administrator invites the people of a CSV file. */
export function ImportPeopleScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <AdminPage title={t('titles.ImportPeople')}>
      <ImportView />
    </AdminPage>
  );
}
