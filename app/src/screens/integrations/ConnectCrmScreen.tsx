import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/config/screens';
import { useCrm } from '@/hooks/integrations/useCrm';
import { AdminPage } from '@/views/admin/AdminPage';
import { isCrmProvider } from '@/views/integrations/crmFields';
import { CrmForm } from '@/views/integrations/CrmForm';
import { MissingCrm } from '@/views/integrations/MissingCrm';

/** Connects a CRM, or changes the settings of one. */
export function ConnectCrmScreen({ route }: ScreenProps<'ConnectCrm'>): ReactElement {
  const { t } = useTranslation(['shell', 'integrations', 'plans']);
  const navigation = useNavigation();
  const { provider, integrationId } = route.params;
  const { found, request } = useCrm(integrationId);
  const showCrm = useCallback(
    (id: string) => navigation.dispatch(StackActions.popTo('Crm', { integrationId: id })),
    [navigation],
  );
  if (!isCrmProvider(provider) || (integrationId && !found)) {
    return (
      <AdminPage title={t('titles.ConnectCrm')}>
        <MissingCrm request={request} />
      </AdminPage>
    );
  }
  const name = t(`plans:integrations.providers.${provider}.label`);
  return (
    <AdminPage title={found ? t('integrations:change') : t('integrations:connect.spoken', { name })}>
      <CrmForm key={provider} provider={provider} saved={found} onDone={showCrm} />
    </AdminPage>
  );
}
