import type { Person } from '@bpc/protocol';
import { useNameSearch } from './useNameSearch';

const nameOf = ({ displayName }: Person): string => displayName;

export function usePeopleSearch(people: Person[], query: string): Person[] {
  return useNameSearch(people, nameOf, query);
}
