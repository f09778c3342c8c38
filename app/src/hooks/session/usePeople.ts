import type { PeopleList, Person } from '@bpc/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { peopleQuery } from '@/sync/people';
import { useApi } from './useWorkspace';

export type People = ReadonlyMap<string, Person>;

const nobody: People = new Map();
// One index for each answer, however many rows ask for it.
const indexes = new WeakMap<PeopleList, People>();

function indexOf(list: PeopleList): People {
  const known = indexes.get(list);
  if (known) return known;
  const byName = [...list.items].sort((a, b) => a.displayName.localeCompare(b.displayName));
  const index = new Map(byName.map((person) => [person.id, person]));
  indexes.set(list, index);
  return index;
}

/** The request behind `usePeople`, for a screen that has to show its failure. */
export function usePeopleRequest(): UseQueryResult<PeopleList> {
  return useQuery(peopleQuery(useApi()));
}

/** Everyone in the organisation by id, in name order. */
export function usePeople(): People {
  const { data } = usePeopleRequest();
  return data ? indexOf(data) : nobody;
}
