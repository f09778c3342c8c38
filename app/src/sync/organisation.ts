import { type Me, type Organisation, routes } from '@bpc/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';

/** Shows a change at once. Then it asks again, since two changes can arrive in either order. */
export function applyOrganisation(client: QueryClient, organisation: Organisation): void {
  const queryKey = keyOf(routes.getMe);
  client.setQueryData<Me>(queryKey, (me) => me && { ...me, organisation, features: organisation.features });
  void client.invalidateQueries({ queryKey });
}
