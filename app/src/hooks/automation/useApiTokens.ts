import { type ApiToken, type List, routes } from '@bpc/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { confirm } from '@/stores/confirmStore';
import { useRequest } from '../session/useRequest';
import { useApi } from '../session/useWorkspace';

interface ApiTokens {
  request: UseQueryResult<List<ApiToken>>;
  /** Gives the token itself. Refused as `forbidden` when the password is needed or wrong. */
  create: (name: string, password?: string) => Promise<string>;
  revoke: (token: ApiToken) => Promise<void>;
}

export function useApiTokens(): ApiTokens {
  const { t } = useTranslation('automation', { keyPrefix: 'tokens' });
  const api = useApi();
  const client = useQueryClient();
  const request = useRequest(routes.listApiTokens, undefined, { staleTime: 0 });
  function refresh(): void {
    for (const route of [routes.listApiTokens, routes.listIntegrations])
      void client.invalidateQueries({ queryKey: keyOf(route) });
  }
  return {
    request,
    async create(name, password) {
      const { secret } = await api.call(routes.createApiToken, { body: { name, password } });
      refresh();
      return secret;
    },
    async revoke({ id, name }) {
      const question = { title: t('question', { name }), message: t('warning'), confirmLabel: t('revoke') };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await api.call(routes.removeDevice, { params: { id } }).catch(notifyFailure);
      refresh();
    },
  };
}
