import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/config/screens';
import { useCrm } from '@/hooks/integrations/useCrm';
import { AdminPage } from '@/views/admin/AdminPage';
import { CrmView } from '@/views/integrations/CrmView';
import { MissingCrm } from '@/views/integrations/MissingCrm';

/** One connected CRM. */
export function CrmScreen({ route }: ScreenProps<'Crm'>): ReactElement {
  const { t } = useTranslation(['shell', 'plans']);
  const { found, request } = useCrm(route.params.integrationId);
  return (
    <AdminPage title={found ? t(`plans:integrations.providers.${found.provider}.label`) : t('titles.Crm')}>
      {found ? <CrmView key={found.id} integration={found} /> : <MissingCrm request={request} />}
    </AdminPage>
  );
}
