import { type AwayItem, type AwaySummary, routes } from '@bpc/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import type { SyncEngine } from './engine';

const queryKey = keyOf(routes.getAway);

/** Keeps the summary of an absence current. With nothing in it, messages and calls cost it no request. */
export function followAway(client: QueryClient, { link }: SyncEngine): void {
  const refetch = (): void =>
    void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
  const refetchFor = (isTouched: (item: AwayItem) => boolean): void => {
    // An answer that is on its way may hold what has just been dealt with.
    if (client.isFetching({ queryKey }) || client.getQueryData<AwaySummary>(queryKey)?.items.some(isTouched)) refetch();
  };
  link.on('away:changed', refetch);
  for (const event of ['unread:count', 'conversation:removed'] as const) {
    link.on(event, ({ conversationId }) =>
      refetchFor((item) => item.type === 'message' && item.message.conversationId === conversationId),
    );
  }
  link.on('texts:changed', () => refetchFor(({ type }) => type === 'text'));
  link.on('fax:changed', () => refetchFor(({ type }) => type === 'fax'));
  for (const event of ['call:state', 'calls:changed', 'contacts:changed'] as const) {
    link.on(event, () => refetchFor(({ type }) => type === 'call'));
  }
}
