import { type Me, type Organisation, routes } from '@bpc/protocol';
import type { QueryClient } from '@tanstack/react-query';
import { keyOf } from '@/api/queryKeys';
import type { Link } from './link';

const queryKey = keyOf(routes.getMe);

/** Shows a change at once. Then it asks again, since two changes can arrive in either order. */
export function applyOrganisation(client: QueryClient, organisation: Organisation): void {
  client.setQueryData<Me>(queryKey, (me) => me && { ...me, organisation, features: organisation.features });
  void client.invalidateQueries({ queryKey });
}

/** While there is no plan the link goes on trying, and its success is how the app learns that there is one again. */
export function followOrganisation(client: QueryClient, link: Link): void {
  link.on('organisation:updated', (organisation) => applyOrganisation(client, organisation));
  link.refusals.subscribe(({ last }) => {
    const known = client.getQueryData<Me>(queryKey)?.organisation.subscriptionStatus;
    if (last?.code !== 'no_plan' || known === 'cancelled') return;
    void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
  });
}
