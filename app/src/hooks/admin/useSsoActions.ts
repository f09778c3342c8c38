import { routes, type SsoConnection, type SsoSettings } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { keyOf } from '@/api/queryKeys';
import { visitServerPage } from '@/device/serverPage';
import { useApi } from '@/hooks/session/useWorkspace';
import { confirm } from '@/stores/confirmStore';

interface SsoActions {
  connect: (connection: SsoConnection) => Promise<void>;
  tryOut: (trialUrl: string) => Promise<void>;
  setRequired: (required: boolean) => Promise<void>;
  remove: () => Promise<void>;
}

export function useSsoActions(): SsoActions {
  const { t } = useTranslation('signIn', { keyPrefix: 'sso' });
  const api = useApi();
  const queries = useQueryClient();
  const queryKey = keyOf(routes.getSso);
  function show(settings: SsoSettings): void {
    queries.setQueryData(queryKey, settings);
    // Who can get in by a password alone depends on this.
    void queries.invalidateQueries({ queryKey: keyOf(routes.getTwoStepPolicy) });
  }
  const ask = (about: 'require' | 'remove'): Promise<boolean> =>
    confirm({
      title: t(`${about}Title`),
      message: t(`${about}Message`),
      confirmLabel: t(`${about}Confirm`),
      destructive: about === 'remove',
    });
  return {
    connect: async (body) => show(await api.call(routes.connectSso, { body })),
    async tryOut(trialUrl) {
      await visitServerPage(trialUrl);
      await queries.invalidateQueries({ queryKey });
    },
    async setRequired(required) {
      if (!required || (await ask('require'))) show(await api.call(routes.requireSso, { body: { required } }));
    },
    async remove() {
      if (await ask('remove')) show(await api.call(routes.removeSso));
    },
  };
}
