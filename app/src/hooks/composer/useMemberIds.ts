import { type Conversation, routes } from '@bpc/protocol';
import { useMemo } from 'react';
import { useRequest } from '../session/useRequest';

/** Who is in a conversation, or undefined until that is known. A room's list is fetched only once it is `needed`. */
export function useMemberIds(conversation: Conversation | undefined, needed: boolean): Set<string> | undefined {
  const { id = '', kind, memberIds } = conversation ?? {};
  const isRoom = kind === 'room';
  const { data } = useRequest(routes.listMembers, { params: { id } }, { enabled: isRoom && needed });
  return useMemo(
    () => (isRoom ? data && new Set(data.items.map(({ userId }) => userId)) : new Set(memberIds)),
    [isRoom, data, memberIds],
  );
}
