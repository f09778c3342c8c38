import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPage } from '@/views/admin/AdminPage';
import { AuditLogView } from '@/views/admin/AuditLogView';

/** The organisation's audit log. */
export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <AdminPage title={t('titles.AuditLog')}>
      <AuditLogView />
    </AdminPage>
  );
}
