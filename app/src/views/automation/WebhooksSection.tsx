import type { Webhook } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WebhookRow } from '@/components/automation/WebhookRow';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useWebhooks } from '@/hooks/automation/useWebhooks';
import { Unanswered } from '../shell/Unanswered';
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
  const { request, create, change, remove } = useWebhooks(roomId);
  const [adding, setAdding] = useState<Webhook['direction']>();
  const [openId, setOpenId] = useState<string>();
  const { data } = request;
  const open = data?.items.find(({ id }) => id === openId);
  if (!data?.items.length && addable.length === 0) return null;
  return (
    <Section title={t('webhooks.section')}>
      {!data && <Unanswered request={request} />}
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
          onChange={(changes) => change(open.id, changes)}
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
