import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPage } from '@/views/admin/AdminPage';
import { SignInSettingsView } from '@/views/admin/SignInSettingsView';

/** How the organisation signs in. */
export function SignInSettingsScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <AdminPage title={t('titles.SignInSettings')}>
      <SignInSettingsView />
    </AdminPage>
  );
}
