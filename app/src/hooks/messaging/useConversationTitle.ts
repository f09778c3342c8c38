import type { ConversationInfo } from '@bpc/protocol';
import { useCallback } from 'react';
import { joinNames } from '@/i18n/direction';
import { usePersonName } from '../chat/usePersonName';
import { useMyId } from '../session/useWorkspace';

/** Names a conversation: a room by its name, and a direct chat by the others in it. */
export function useConversationTitle(): (conversation: ConversationInfo) => string {
  const nameOf = usePersonName();
  const myId = useMyId();
  return useCallback(
    ({ name, memberIds }) => {
      const shownIds = memberIds.length > 1 ? memberIds.filter((id) => id !== myId) : memberIds;
      return name ?? joinNames(shownIds.map(nameOf).sort());
    },
    [nameOf, myId],
  );
}
