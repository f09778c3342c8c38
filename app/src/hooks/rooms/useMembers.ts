import { type Conversation, type Person, routes } from '@bpc/protocol';
import { type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useColleagues, usePeopleRequest } from '../session/usePeople';
import { useRequest } from '../session/useRequest';

interface Members {
  /** The owner first, then by name. Undefined until known. */
  members?: Person[];
  /** Everyone else in the organisation. */
  others: Person[];
  /** Whichever of the two requests is still unanswered. */
  request: UseQueryResult;
}

export function useMembers({ id, kind, memberIds, ownerId }: Conversation): Members {
  const people = useColleagues();
  const isRoom = kind === 'room';
  const peopleRequest = usePeopleRequest();
  const request = useRequest(routes.listMembers, { params: { id } }, { enabled: isRoom, staleTime: 0 });
  const { data } = request;
  const groups = useMemo(() => {
    if ((isRoom && !data) || people.size === 0) return { others: [] };
    const ids = new Set(data?.items.map(({ userId }) => userId) ?? memberIds);
    const everyone = [...people.values()];
    return {
      members: everyone
        .filter((person) => ids.has(person.id))
        .sort((a, b) => Number(b.id === ownerId) - Number(a.id === ownerId)),
      others: everyone.filter((person) => !ids.has(person.id)),
    };
  }, [isRoom, data, memberIds, ownerId, people]);
  return { ...groups, request: peopleRequest.data ? request : peopleRequest };
}
