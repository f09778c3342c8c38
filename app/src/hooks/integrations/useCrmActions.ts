import { type CrmConnection, type Integration, routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { keyOf } from '@/api/queryKeys';
import { confirm } from '@/stores/confirmStore';
import { useApi } from '../session/useWorkspace';
import { useGoTo } from '../shell/useGoTo';

interface CrmActions {
  /** With an id, it replaces that CRM's settings. */
  connect: (body: CrmConnection, id?: string) => Promise<Integration>;
  sync: (id: string) => Promise<void>;
  disconnect: (integration: Integration) => Promise<void>;
}

export function useCrmActions(): CrmActions {
  const { t } = useTranslation('integrations', { keyPrefix: 'disconnect' });
  const api = useApi();
  const goTo = useGoTo();
  const queries = useQueryClient();
  const refresh = (): Promise<void> => queries.invalidateQueries({ queryKey: keyOf(routes.listIntegrations) });
  return {
    async connect(body, id) {
      const saved = await (id
        ? api.call(routes.reconnectCrm, { params: { id }, body })
        : api.call(routes.connectCrm, { body }));
      await refresh();
      return saved;
    },
    sync: (id) => api.call(routes.syncCrm, { params: { id } }).then(refresh),
    async disconnect({ id, name }) {
      const question = { title: t('title', { name }), message: t('message'), confirmLabel: t('label') };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await api.call(routes.disconnectCrm, { params: { id } });
      goTo('Integrations');
      await refresh();
    },
  };
}
