import { dialString } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { useMemo } from 'react';
import { useContactTargets } from '../contacts/useContactTargets';
import type { FoundContacts } from '../contacts/useFoundContacts';
import { useNameSearch } from '../conversations/useNameSearch';
import { usePeople } from '../session/usePeople';
import { useMyId } from '../session/useWorkspace';
import type { CallTarget } from './callTarget';
import { useDialled } from './useDialled';

const nameOf = ({ name }: CallTarget): string => name;

/**
 * Whom a search could mean: colleagues, then contacts. Digits must be there as typed, since a near miss is somebody
 * else. A whole number that belongs to nobody here comes last, as a target of its own.
 */
export function useCallTargets(query: string): { targets: CallTarget[]; request: FoundContacts['request'] } {
  const people = usePeople();
  const myId = useMyId();
  const known = useMemo(
    () =>
      [...people.values()]
        .filter(({ id, account }) => account === 'active' && id !== myId)
        .map(({ id, displayName, businessNumber }) => ({
          key: id,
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
  const { targets: contacts, request } = useContactTargets(query);
  if (!digits && !dialled) return { request, targets: [...named, ...contacts] };

  const colleagues = known.filter(({ number }) => number === dialled?.number || (digits && number?.includes(digits)));
  const found = [...colleagues, ...contacts];
  if (!dialled) return { request, targets: found };
  const to = dialString(dialled);
  const isListed = found.some((target) => target.to === to || (target.userId && target.number === dialled.number));
  const bare = { ...dialled, key: to, to, name: formatNumber(to) };
  return { request, targets: isListed ? found : [...found, bare] };
}
