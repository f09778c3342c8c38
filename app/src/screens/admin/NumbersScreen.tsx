import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPage } from '@/views/admin/AdminPage';
import { NumbersView } from '@/views/staff/NumbersView';

/** Where an administrator assigns numbers. */
export function NumbersScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <AdminPage title={t('titles.Numbers')}>
      <NumbersView />
    </AdminPage>
  );
}
