import type { ConversationInfo } from '@bpc/protocol';
import { useCallback } from 'react';
import { usePeople } from '../session/usePeople';
import { useMyId } from '../session/useWorkspace';

/** Names a conversation: a room by its name, and a direct chat by the others in it. */
export function useConversationTitle(): (conversation: ConversationInfo) => string {
  const people = usePeople();
  const myId = useMyId();
  return useCallback(
    ({ name, memberIds }) => {
      const shownIds = memberIds.length > 1 ? memberIds.filter((id) => id !== myId) : memberIds;
      return (
        name ??
        shownIds
          .flatMap((id) => people.get(id)?.displayName ?? [])
          .sort()
          .join(', ')
      );
    },
    [people, myId],
  );
}
