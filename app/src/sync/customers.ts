import { type CallerCard, routes } from '@bpc/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import type { SyncEngine } from './engine';

export const customerLists = [routes.getCallerCard, routes.listRoomCustomers, routes.listContactRooms];

/** Keeps caller cards and rooms' customers current. */
export function followCustomers(client: QueryClient, { link, callNotes }: SyncEngine): void {
  const refetch = async (queryKey: unknown[]): Promise<void> => {
    await client.cancelQueries({ queryKey });
    await client.invalidateQueries({ queryKey });
  };
  for (const event of [
    'customers:changed',
    'contacts:changed',
    'conversation:added',
    'conversation:removed',
  ] as const) {
    link.on(event, () => customerLists.forEach((route) => void refetch(keyOf(route))));
  }
  callNotes.onSaved = async (id, note) => {
    const queryKey = keyOf(routes.getCallerCard, { params: { id } });
    await client.cancelQueries({ queryKey });
    client.setQueryData<CallerCard>(queryKey, (card) => card && { ...card, note });
    void refetch(queryKey);
  };
}
