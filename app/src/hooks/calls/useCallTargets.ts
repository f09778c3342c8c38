import { formatNumber } from '@bpc/protocol/numbers';
import { useMemo } from 'react';
import { useNameSearch } from '../conversations/useNameSearch';
import { usePeople } from '../session/usePeople';
import { useMyId } from '../session/useWorkspace';
import { useDialled } from './useDialled';

/** Someone to call, to transfer a call to or to add to one. */
export interface CallTarget {
  /** A colleague's id, or a number. */
  to: string;
  name: string;
  number: string | null;
  userId?: string;
}

const nameOf = ({ name }: CallTarget): string => name;

/**
 * Whom a search could mean. Names forgive slips, but digits must be there as typed, since a near miss is somebody
 * else. A whole number that belongs to nobody here comes last, as a target of its own.
 */
export function useCallTargets(query: string): CallTarget[] {
  const people = usePeople();
  const myId = useMyId();
  const known = useMemo(
    () =>
      [...people.values()]
        .filter(({ id, account }) => account === 'active' && id !== myId)
        .map(({ id, displayName, businessNumber }) => ({
          to: id,
          userId: id,
          name: displayName,
          number: businessNumber,
        })),
    [people, myId],
  );
  const named = useNameSearch<CallTarget>(known, nameOf, query);
  const dialled = useDialled(query);
  const digits = /\p{L}/u.test(query) ? '' : query.normalize('NFKC').replace(/\D/g, '');
  if (!digits && !dialled) return named;
  const found = known.filter(({ number }) => number === dialled || (digits && number?.includes(digits)));
  if (!dialled || found.some(({ number }) => number === dialled)) return found;
  return [...found, { to: dialled, name: formatNumber(dialled), number: dialled }];
}
