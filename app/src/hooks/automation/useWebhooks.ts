import { type List, type NewWebhook, routes, type Webhook, type WebhookChanges } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { confirm } from '@/stores/confirmStore';
import { useRequest } from '../session/useRequest';
import { useApi } from '../session/useWorkspace';

interface Webhooks {
  request: UseQueryResult<List<Webhook>>;
  /** Gives its secret. */
  create: (body: NewWebhook) => Promise<string>;
  change: (id: string, changes: WebhookChanges) => Promise<void>;
  /** Asks first. */
  remove: (webhook: Webhook) => Promise<void>;
}

/** A room's webhooks, or without a room the organisation's. */
export function useWebhooks(roomId = ''): Webhooks {
  const { t } = useTranslation('automation');
  const api = useApi();
  const params = { id: roomId };
  const ofRoom = useRequest(routes.listRoomWebhooks, { params }, { enabled: roomId !== '', staleTime: 0 });
  const shared = useRequest(routes.listWebhooks, undefined, { enabled: roomId === '', staleTime: 0 });
  const request = roomId ? ofRoom : shared;
  return {
    request,
    async create(body) {
      const { secret } = await (!roomId && body.direction === 'outgoing'
        ? api.call(routes.createWebhook, { body })
        : api.call(routes.createRoomWebhook, { params, body }));
      void request.refetch();
      return secret;
    },
    async change(id, body) {
      await api.call(routes.updateWebhook, { params: { id }, body });
      await request.refetch();
    },
    async remove({ id, name, direction }) {
      const question = { title: t('webhooks.question', { name }), message: t(`${direction}.warning`) };
      if (!(await confirm({ ...question, confirmLabel: t('webhooks.confirm'), destructive: true }))) return;
      await api.call(routes.removeWebhook, { params: { id } }).catch(notifyFailure);
      await request.refetch();
    },
  };
}
