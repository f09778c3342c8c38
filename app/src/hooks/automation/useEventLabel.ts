import type { WebhookDelivery } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';

export function useEventLabel(): (type: WebhookDelivery['type']) => string {
  const { t } = useTranslation('automation');
  return (type) => t(`events.${type}`);
}
