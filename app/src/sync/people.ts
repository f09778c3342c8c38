import { type PeopleList, type Person, routes } from '@bpc/protocol';
import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import { keyOf } from '@/api/queryKeys';

const queryKey = keyOf(routes.listPeople);

function withPeople(list: PeopleList, changed: Person[]): PeopleList {
  if (changed.length === 0) return list;
  const ids = new Set(changed.map(({ id }) => id));
  return { ...list, items: [...list.items.filter(({ id }) => !ids.has(id)), ...changed] };
}

/** Only changes are fetched, since a large organisation's whole list, for every device that reconnects, is huge. */
export function peopleQuery(api: ApiClient): UseQueryOptions<PeopleList> {
  return {
    queryKey,
    async queryFn({ client }) {
      const held = client.getQueryData<PeopleList>(queryKey);
      const answer = await api.call(routes.listPeople, { query: { after: held?.rev } });
      return held ? { ...withPeople(held, answer.items), rev: answer.rev } : answer;
    },
    meta: { keep: true },
    staleTime: Infinity,
  };
}

export function applyPerson(client: QueryClient, person: Person): void {
  client.setQueryData<PeopleList>(queryKey, (list) => list && withPeople(list, [person]));
  // An answer that is on its way may be older than the event.
  if (client.isFetching({ queryKey }))
    void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
}
