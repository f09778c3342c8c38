import type { Webhook } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appIcon } from '../chat/AppSender';
import { SettingRow } from '../common/SettingRow';

interface WebhookRowProps {
  webhook: Webhook;
  /** Only for someone who manages it. */
  onPress?: () => void;
}

/** A webhook: what it does, and whether it is working. */
export function WebhookRow({ webhook, onPress }: WebhookRowProps): ReactElement {
  const { t } = useTranslation('automation');
  const { name, direction, conversationId, active, error } = webhook;
  const host = webhook.host ?? '';
  const does = conversationId ? t(`${direction}.roomDetail`, { host }) : t('outgoing.detail', { host });
  const trouble = active ? error && t('webhooks.failing', { error }) : t('webhooks.stopped');
  return (
    <SettingRow
      icon={trouble ? 'warning-outline' : direction === 'incoming' ? appIcon : 'paper-plane-outline'}
      label={name}
      detail={trouble ? `${does}\n${trouble}` : does}
      chevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
