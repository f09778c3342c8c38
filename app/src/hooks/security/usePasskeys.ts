import { routes, type Passkey } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { passkeyMaker } from '@/device/passkeys';
import { describeDevice } from '@/device/thisDevice';
import { useRequest } from '@/hooks/session/useRequest';
import { useApi } from '@/hooks/session/useWorkspace';
import { confirm } from '@/stores/confirmStore';

interface PasskeyActions {
  passkeys: Passkey[];
  canAdd: boolean;
  /** Refused as `forbidden` when the password is needed or wrong. Gives the reason if the device made no passkey. */
  add: (password?: string) => Promise<string | undefined>;
  remove: (passkey: Passkey) => Promise<void>;
}

export function usePasskeys(): PasskeyActions {
  const { t } = useTranslation('signIn', { keyPrefix: 'passkeys' });
  const api = useApi();
  const { data, refetch } = useRequest(routes.listPasskeys, undefined, { staleTime: 0 });

  async function add(password?: string): Promise<string | undefined> {
    const { ticket, url } = await api.call(routes.issuePasskeyTicket, {
      body: { name: describeDevice().name, password },
    });
    const outcome = await passkeyMaker.make({
      url,
      start: async () => (await api.call(routes.startPasskey, { body: { ticket } })).options,
      finish: (body) => api.call(routes.finishPasskey, { body }),
    });
    await refetch();
    return outcome === 'done' ? undefined : t(outcome);
  }

  async function remove({ id }: Passkey): Promise<void> {
    const question = { title: t('removeTitle'), message: t('removeMessage'), confirmLabel: t('remove') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await api.call(routes.removePasskey, { params: { id } });
    await refetch();
  }

  return { passkeys: data?.items ?? [], canAdd: passkeyMaker.supported && Boolean(data?.available), add, remove };
}
