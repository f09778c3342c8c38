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
  /** Asks whether I mean it. */
  agreeToRemove: () => Promise<boolean>;
  /** Refused in the same way. */
  remove: (passkey: Passkey, password?: string) => Promise<void>;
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

  function agreeToRemove(): Promise<boolean> {
    const question = { title: t('removeTitle'), message: t('removeMessage'), confirmLabel: t('remove') };
    return confirm({ ...question, destructive: true });
  }

  async function remove({ id }: Passkey, password?: string): Promise<void> {
    await api.call(routes.removePasskey, { params: { id }, body: { password } });
    await refetch();
  }

  return {
    passkeys: data?.items ?? [],
    canAdd: passkeyMaker.supported && Boolean(data?.available),
    add,
    agreeToRemove,
    remove,
  };
}
