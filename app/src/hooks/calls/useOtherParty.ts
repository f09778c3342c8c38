import type { OwnCall } from '@/stores/callStore';
import { usePeople } from '../session/usePeople';
import { type CallerTitle, useCallerTitle } from './useCallerTitle';

/** Whom I am talking to now, which after a transfer is not whom the call began with. */
export function useOtherParty({ record, shownName = '' }: OwnCall): CallerTitle & { userId?: string } {
  const titleOf = useCallerTitle();
  const colleague = usePeople().get(shownName);
  if (!record) return { title: colleague?.displayName ?? shownName, detail: '', isSpam: false };
  const { participants, remoteUserId, remoteNumber } = record;
  const first = participants.find((other) =>
    remoteUserId ? other.remoteUserId === remoteUserId : other.remoteNumber === remoteNumber,
  );
  const party = first ?? participants[0] ?? record;
  return {
    ...titleOf({ ...party, extension: party === first ? record.extension : undefined }),
    userId: party.remoteUserId ?? undefined,
  };
}
