import { isGone, type PeopleList, type Person } from '@bpc/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { peopleQuery } from '@/sync/people';
import { useApi } from './useWorkspace';

export type People = ReadonlyMap<string, Person>;

const nobody: People = new Map();
// One index for each answer, however many rows ask for it.
const indexes = new WeakMap<PeopleList, People>();
const stayers = new WeakMap<People, People>();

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

/** Everyone by id, in name order, with those who are gone: old messages still need their names. */
export function usePeople(): People {
  const { data } = usePeopleRequest();
  return data ? indexOf(data) : nobody;
}

/** The same without those who are gone. Whatever offers people to pick uses this. */
export function useColleagues(): People {
  const people = usePeople();
  const colleagues = stayers.get(people) ?? new Map([...people].filter(([, person]) => !isGone(person)));
  stayers.set(people, colleagues);
  return colleagues;
}
