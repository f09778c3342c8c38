import type { Webhook } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { WebhookRow } from '@/components/automation/WebhookRow';
import { ErrorState } from '@/components/common/ErrorState';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useWebhooks } from '@/hooks/automation/useWebhooks';
import { NewWebhookSheet } from './NewWebhookSheet';
import { WebhookSheet } from './WebhookSheet';

interface WebhooksSectionProps {
  /** Left out for the organisation's own. */
  roomId?: string;
  manages: boolean;
  addable: Webhook['direction'][];
}

/** Webhooks, and the ways to add one. With neither, there is no section. */
export function WebhooksSection({ roomId, manages, addable }: WebhooksSectionProps): ReactElement | null {
  const { t } = useTranslation('automation');
  const { request, create, remove } = useWebhooks(roomId);
  const [adding, setAdding] = useState<Webhook['direction']>();
  const [openId, setOpenId] = useState<string>();
  const { data, error, refetch } = request;
  const open = data?.items.find(({ id }) => id === openId);
  if (!data?.items.length && addable.length === 0) return null;
  return (
    <Section title={t('webhooks.section')}>
      {!data && error && <ErrorState message={describeFailure(error)} onRetry={() => void refetch()} />}
      {data?.items.map((webhook) => (
        <WebhookRow key={webhook.id} webhook={webhook} onPress={manages ? () => setOpenId(webhook.id) : undefined} />
      ))}
      {addable.map((direction) => (
        <SettingRow
          key={direction}
          icon="add"
          label={t(`${direction}.add`)}
          detail={t(`${direction}.addDetail`)}
          onPress={() => setAdding(direction)}
        />
      ))}
      {adding && (
        <NewWebhookSheet
          direction={adding}
          inRoom={roomId !== undefined}
          onCreate={create}
          onClose={() => setAdding(undefined)}
        />
      )}
      {open && (
        <WebhookSheet
          webhook={open}
          onClose={() => setOpenId(undefined)}
          onRemove={() => {
            setOpenId(undefined);
            void remove(open);
          }}
        />
      )}
    </Section>
  );
}
