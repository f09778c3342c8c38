import type { Webhook } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryRow } from '@/components/automation/DeliveryRow';
import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useDeliveries } from '@/hooks/automation/useDeliveries';

interface DeliveryLogProps {
  webhook: Webhook;
}

/** What an outgoing webhook was sent lately, with ways to try it. */
export function DeliveryLog({ webhook: { id, active } }: DeliveryLogProps): ReactElement {
  const { t } = useTranslation('automation', { keyPrefix: 'log' });
  const { items, failure, test, resend } = useDeliveries(id);
  return (
    <>
      {active && <Button variant="secondary" label={t('test')} onPress={test} />}
      <Notice kind="error" message={failure} />
      <Section title={t('title')}>
        {!items && !failure && <LoadingState />}
        {items?.length === 0 && <Text tone="secondary">{t('empty')}</Text>}
        {items?.map((delivery) => (
          <DeliveryRow
            key={delivery.id}
            delivery={delivery}
            onResend={active ? () => resend(delivery.id) : undefined}
          />
        ))}
      </Section>
    </>
  );
}
