import type { Webhook } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useEventLabel } from '@/hooks/automation/useEventLabel';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { fullTime } from '@/utils/listTime';
import { DeliveryLog } from './DeliveryLog';

interface WebhookSheetProps {
  webhook: Webhook;
  onRemove: () => void;
  onClose: () => void;
}

/** One webhook, for someone who manages it. */
export function WebhookSheet({ webhook, onRemove, onClose }: WebhookSheetProps): ReactElement {
  const { t } = useTranslation('automation');
  const labelOf = useEventLabel();
  const { name, direction, host, events, active, makerId, createdAt } = webhook;
  const maker = usePersonName()(makerId);
  const does = host ? `${t('outgoing.detail', { host })}: ${events.map(labelOf).join(', ')}` : t('incoming.roomDetail');
  return (
    <Sheet visible title={name} onClose={onClose}>
      <Text>{does}</Text>
      <Text variant="small" tone="secondary">
        {t('webhooks.madeBy', { name: maker, time: fullTime(createdAt) })}
      </Text>
      <Notice kind="warning" message={active ? undefined : t('webhooks.stopped')} />
      <Button variant="secondary" label={t('webhooks.remove')} onPress={onRemove} />
      {direction === 'outgoing' && <DeliveryLog webhook={webhook} />}
    </Sheet>
  );
}
