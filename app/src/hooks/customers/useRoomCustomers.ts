import { type Conversation, type List, type RoomCustomer, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRequest } from '../session/useRequest';

/** The customers that a room is linked to. A direct chat has none, and asks for none. */
export function useRoomCustomers({ id, kind }: Conversation): UseQueryResult<List<RoomCustomer>> {
  return useRequest(routes.listRoomCustomers, { params: { id } }, { enabled: kind === 'room' });
}
