import { routes } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { confirm } from '@/stores/confirmStore';
import { notify } from '@/utils/notify';
import { useApi } from '../session/useWorkspace';

interface SpamActions {
  add: (number: string, note?: string) => Promise<void>;
  /** Asks first. */
  remove: (number: string) => void;
}

/** An administrator's changes to the spam list. The server's news of them relabels each call. */
export function useSpamActions(): SpamActions {
  const { t } = useTranslation('contacts', { keyPrefix: 'spam' });
  const api = useApi();
  const queries = useQueryClient();
  const refresh = (): void => void queries.invalidateQueries({ queryKey: keyOf(routes.listSpam) });
  return {
    async add(number, note) {
      const entry = await api.call(routes.addSpam, { body: { number, note } });
      notify(t('added', { number: formatNumber(entry.number) }));
      refresh();
    },
    remove(number) {
      confirm({ title: t('removeTitle', { number: formatNumber(number) }), confirmLabel: t('removeConfirm') })
        .then((agreed) => (agreed ? api.call(routes.removeSpam, { params: { number } }).then(refresh) : undefined))
        .catch(notifyFailure);
    },
  };
}
