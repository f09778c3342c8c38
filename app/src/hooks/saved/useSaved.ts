import { type List, routes, type SavedItem } from '@bpc/protocol';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { notify } from '@/utils/notify';
import { momentName } from '@/utils/timeChoices';
import { useRequest } from '../session/useRequest';
import { useApi } from '../session/useWorkspace';

/** Each action says how it went in a notice, and resolves to whether it worked. */
interface SavedMessage {
  saved: boolean;
  remindAt: string | null;
  save: () => Promise<boolean>;
  unsave: () => Promise<boolean>;
  /** Saves the message too. Null clears the reminder. */
  remind: (at: string | null) => Promise<boolean>;
}

// One index for each answer, however many rows ask for it.
const indexes = new WeakMap<List<SavedItem>, Map<string, SavedItem>>();

function indexOf(list: List<SavedItem>): Map<string, SavedItem> {
  const index = indexes.get(list) ?? new Map(list.items.map((item) => [item.message.id, item]));
  indexes.set(list, index);
  return index;
}

const kept = { keep: true, staleTime: Infinity };

export function useSavedList(): UseQueryResult<List<SavedItem>> {
  return useRequest(routes.listSaved, undefined, kept);
}

/** Whether I have saved a message, and the ways to change that. */
export function useSaved(id: string): SavedMessage {
  const { t } = useTranslation('inbox', { keyPrefix: 'saved' });
  const api = useApi();
  const queries = useQueryClient();
  const { data: item } = useRequest(routes.listSaved, undefined, { ...kept, select: (list) => indexOf(list).get(id) });
  const params = { id };
  const report = async (request: Promise<unknown>, success: string): Promise<boolean> => {
    try {
      await request;
    } catch (error) {
      notifyFailure(error);
      return false;
    }
    notify(success);
    void queries.invalidateQueries({ queryKey: keyOf(routes.listSaved) }, { cancelRefetch: false });
    return true;
  };
  return {
    saved: item !== undefined,
    remindAt: item?.remindAt ?? null,
    save: () => report(api.call(routes.saveMessage, { params, body: {} }), t('added')),
    unsave: () => report(api.call(routes.unsaveMessage, { params }), t('removed')),
    remind: (remindAt) =>
      report(
        api.call(routes.saveMessage, { params, body: { remindAt } }),
        remindAt ? t('reminderSet', { when: momentName(remindAt) }) : t('reminderCleared'),
      ),
  };
}
