import { type Conversation, type Person, routes } from '@bpc/protocol';
import { useMemo } from 'react';
import { useColleagues } from '../session/usePeople';
import { useRequest } from '../session/useRequest';

interface Members {
  /** The owner first, then by name. Undefined until known. */
  members?: Person[];
  /** Everyone else in the organisation. */
  others: Person[];
  error: Error | null;
  retry: () => void;
}

export function useMembers({ id, kind, memberIds, ownerId }: Conversation): Members {
  const people = useColleagues();
  const isRoom = kind === 'room';
  const { data, error, refetch } = useRequest(
    routes.listMembers,
    { params: { id } },
    { enabled: isRoom, staleTime: 0 },
  );
  const groups = useMemo(() => {
    if (isRoom && !data) return { others: [] };
    const ids = new Set(data?.items.map(({ userId }) => userId) ?? memberIds);
    const everyone = [...people.values()];
    return {
      members: everyone
        .filter((person) => ids.has(person.id))
        .sort((a, b) => Number(b.id === ownerId) - Number(a.id === ownerId)),
      others: everyone.filter((person) => !ids.has(person.id)),
    };
  }, [isRoom, data, memberIds, ownerId, people]);
  return { ...groups, error, retry: () => void refetch() };
}
