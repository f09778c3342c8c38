import type { Conversation } from '@bpc/protocol';
import type { ShownMessage } from '@/sync/outbox/entry';
import { useOffDuty } from '../hours/useOffDuty';
import { useColleagues } from '../session/usePeople';
import { useMyId } from '../session/useWorkspace';

/** Those who are off duty among the people that a message of mine is to, or names. */
export function useAbsentAddressees(message: ShownMessage, conversation: Conversation | undefined): string[] {
  const myId = useMyId();
  const colleagues = useColleagues();
  const addressed = conversation?.kind === 'direct' ? conversation.memberIds : (message.mentionIds ?? []);
  const others = message.senderId === myId ? addressed.filter((id) => id !== myId && colleagues.has(id)) : [];
  return useOffDuty(others).map(({ userId }) => userId);
}
