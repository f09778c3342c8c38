import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IntegrationsPage } from '@/views/integrations/IntegrationsPage';
import { IntegrationsView } from '@/views/integrations/IntegrationsView';

/** What is connected, and what can be. */
export function IntegrationsScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <IntegrationsPage title={t('titles.Integrations')}>
      <IntegrationsView />
    </IntegrationsPage>
  );
}
