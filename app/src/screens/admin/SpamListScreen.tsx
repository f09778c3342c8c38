import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPage } from '@/views/admin/AdminPage';
import { SpamListView } from '@/views/contacts/SpamListView';

/** The numbers that show as "Possible spam". */
export function SpamListScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <AdminPage title={t('titles.SpamList')}>
      <SpamListView />
    </AdminPage>
  );
}
