import { type ConversationInfo, isGone } from '@bpc/protocol';
import { usePeople } from '../session/usePeople';

/** People who are gone leave rooms, but a direct chat's people are fixed, so there they are taken off here. */
export function useMemberCount({ memberCount, memberIds }: ConversationInfo): number {
  const people = usePeople();
  return memberCount - memberIds.flatMap((id) => people.get(id) ?? []).filter(isGone).length;
}
