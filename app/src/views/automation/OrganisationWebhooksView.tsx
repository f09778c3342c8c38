import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { usePermits } from '@/hooks/automation/usePermits';
import { useMe } from '@/hooks/session/useMe';
import { WebhooksSection } from './WebhooksSection';

/** The organisation's outgoing webhooks, for administrators. */
export function OrganisationWebhooksView(): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'webhooks' });
  const permitted = usePermits('webhook_out');
  if (useMe()?.user.role !== 'admin') return <EmptyState icon="paper-plane-outline" message={t('adminsOnly')} />;
  return (
    <FormScroll>
      <Text tone="secondary">{t('intro')}</Text>
      <Notice kind="warning" message={permitted ? undefined : t('stopped')} />
      <WebhooksSection manages addable={permitted ? ['outgoing'] : []} />
    </FormScroll>
  );
}
