import { type List, type Person, routes } from '@bpc/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRequest } from './useRequest';

export type People = ReadonlyMap<string, Person>;

const nobody: People = new Map();
// One index for each answer, however many rows ask for it.
const indexes = new WeakMap<List<Person>, People>();

function indexOf(list: List<Person>): People {
  const known = indexes.get(list);
  if (known) return known;
  const byName = [...list.items].sort((a, b) => a.displayName.localeCompare(b.displayName));
  const index = new Map(byName.map((person) => [person.id, person]));
  indexes.set(list, index);
  return index;
}

/** The request behind `usePeople`, for a screen that has to show its failure. */
export function usePeopleRequest(): UseQueryResult<List<Person>> {
  return useRequest(routes.listPeople, undefined, { keep: true, staleTime: Infinity });
}

/** Everyone in the organisation by id, in name order. */
export function usePeople(): People {
  const { data } = usePeopleRequest();
  return data ? indexOf(data) : nobody;
}
