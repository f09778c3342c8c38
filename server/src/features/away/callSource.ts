import { type AwayItemOf, type CallRecord, canDial } from '@bpc/protocol';
import type { Calls } from '../calls';
import type { AwaySource } from './away';

type Item = AwayItemOf<'call'>;

const callerOf = ({ remoteUserId, remoteNumber, id }: CallRecord): string => remoteUserId ?? remoteNumber ?? id;

function toItem(section: Item['section'], call: CallRecord): Item {
  return { type: 'call', id: `call:${call.id}`, section, at: call.startedAt, count: 1, call };
}

/** Spam asks for nothing. A call that cannot be returned is dealt with once it has been seen. */
function wantsReturning({ label, seen, remoteUserId, remoteKind }: CallRecord): boolean {
  return label !== 'spam' && (!seen || remoteUserId !== null || canDial(remoteKind));
}

/** Voicemail, missed calls, and the calls that a cover answered. */
export function callSource({ history }: Calls): AwaySource {
  return async (db, userId, absence) => {
    const calls = await history.unreturned(db, userId, absence);
    const items = calls.flatMap((call) => {
      if (call.cover?.answered) return toItem('cover', call);
      return call.voicemail?.heard === false ? toItem('needsYou', call) : [];
    });
    // A voicemail speaks for its caller's earlier tries, and the other tries share a row.
    const spokenFor = new Set<string>();
    const tries = new Map<string, Item>();
    for (const call of calls.filter(({ cover }) => !cover?.answered)) {
      const caller = callerOf(call);
      if (call.voicemail) spokenFor.add(caller);
      if (spokenFor.has(caller) || !wantsReturning(call)) continue;
      const later = tries.get(caller);
      tries.set(caller, later ? { ...later, count: later.count + 1 } : toItem('needsYou', call));
    }
    return [...items, ...tries.values()];
  };
}
