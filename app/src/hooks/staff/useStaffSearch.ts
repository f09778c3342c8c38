import type { Person } from '@bpc/protocol';
import { useDeferredValue, useMemo } from 'react';
import { usePeopleSearch } from '../conversations/usePeopleSearch';

/** Names are forgiven a slip. Emails and numbers must hold what was typed, and come after them. */
export function useStaffSearch(people: Person[], query: string): Person[] {
  const wanted = useDeferredValue(query).trim().toLowerCase();
  const byName = usePeopleSearch(people, query.includes('@') ? '' : query);
  return useMemo(() => {
    if (!wanted) return people;
    // A number is stored without the zeros that people dial first.
    const digits = /^[\d\s()+.-]+$/.test(wanted) && wanted.replace(/\D/g, '').replace(/^0+/, '');
    const exact = people.filter(
      ({ email, businessNumber }) => email.includes(wanted) || (digits && businessNumber?.includes(digits)),
    );
    return wanted.includes('@') ? exact : [...new Set([...byName, ...exact])];
  }, [people, byName, wanted]);
}
