import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrganisationWebhooksView } from '@/views/automation/OrganisationWebhooksView';
import { IntegrationsPage } from '@/views/integrations/IntegrationsPage';

/** The organisation's outgoing webhooks. */
export function WebhooksScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <IntegrationsPage title={t('titles.Webhooks')}>
      <OrganisationWebhooksView />
    </IntegrationsPage>
  );
}
