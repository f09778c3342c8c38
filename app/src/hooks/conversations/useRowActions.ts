import { type Conversation, routes } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { notify } from '@/utils/notify';
import { useApi, useEngine, useMyId } from '../session/useWorkspace';
import { useGoTo } from '../shell/useGoTo';
import { useOpenConversationId } from '../shortcuts/useOpenConversationId';

type RowActions = Record<'toggleFavourite' | 'markRead' | 'markUnread', () => void>;

/** What a row's menu does to its conversation. */
export function useRowActions({ id, favourite }: Conversation): RowActions {
  const { t } = useTranslation('inbox');
  const api = useApi();
  const myId = useMyId();
  const goTo = useGoTo();
  const readOpenId = useOpenConversationId();
  const { conversations, readMarks } = useEngine();
  const params = { id };

  const markUnread = async (): Promise<void> => {
    const { items } = await api.call(routes.listMessages, { params, query: {} });
    const last = items.findLast(
      ({ senderId, kind, deletedAt }) => senderId !== myId && kind !== 'system' && !deletedAt,
    );
    if (!last) return notify(t('menu.nothingToMark'));
    // On screen, it would be read again at once.
    if (readOpenId() === id) goTo('ConversationList');
    await readMarks.markUnread(last.id);
  };
  return {
    toggleFavourite: () =>
      void api
        .call(routes.updateMembership, { params, body: { favourite: !favourite } })
        .then((standing) => conversations.applyStanding(standing), notifyFailure),
    markRead: () => readMarks.markConversationRead(id),
    markUnread: () => void markUnread().catch(notifyFailure),
  };
}
