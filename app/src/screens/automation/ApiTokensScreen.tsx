import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiTokensView } from '@/views/automation/ApiTokensView';
import { IntegrationsPage } from '@/views/integrations/IntegrationsPage';

/** My tokens for scripts. */
export function ApiTokensScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <IntegrationsPage title={t('titles.ApiTokens')}>
      <ApiTokensView />
    </IntegrationsPage>
  );
}
