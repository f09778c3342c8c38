import { type AwayItem, type AwaySummary, countsIn, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasBeenRead } from '@/sync/alerts/readAlerts';
import { useRequest } from '../session/useRequest';
import { useEngine } from '../session/useWorkspace';

interface Away {
  request: UseQueryResult<AwaySummary>;
  items: AwayItem[];
  /** How many of them need me. */
  waiting: number;
}

/** The summary of my last absence. What this device knows that I have read goes at once, offline too. */
export function useAway(): Away {
  const request = useRequest(routes.getAway, undefined, { keep: true, staleTime: Infinity });
  const { data } = request;
  const items = useStore(
    useEngine().conversations.store,
    useShallow(({ byId }) =>
      (data?.items ?? []).filter((item) => {
        if (item.type !== 'message') return true;
        const { message } = item;
        const conversation = byId.get(message.conversationId);
        return !message.deletedAt && !(conversation && hasBeenRead({ tag: countsIn(message), message }, conversation));
      }),
    ),
  );
  return { request, items, waiting: items.filter(({ section }) => section === 'needsYou').length };
}
