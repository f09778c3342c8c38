import { spellingsOf } from '@bpc/protocol/numbers';
import type { Contacts } from '../contacts';
import { liveOutsideLegs } from './store';
import type { Switchboard } from './switchboard';

/** A new call sets the live sources looking, and a name that arrives during a call reaches those who are in it. */
export function keepNamesFresh({ lookup, renamed }: Contacts, switchboard: Switchboard): void {
  switchboard.changed.listen(async (tx, changes) => {
    for (const { orgId, record, before } of changes) {
      const { remoteKind, remoteNumber, remoteUserId } = record;
      if (before || remoteUserId || remoteKind !== 'number' || !remoteNumber) continue;
      await lookup.askSoon(tx, orgId, remoteNumber);
    }
  });

  renamed.listen(async (tx, { orgId, numbers }) => {
    const legs = await liveOutsideLegs(tx, orgId);
    if (legs.length === 0) return;
    const changed = numbers && new Set(numbers.flatMap(spellingsOf));
    const callIds = legs.flatMap(({ callId, remoteNumber }) =>
      changed?.has(remoteNumber ?? '') === false ? [] : callId,
    );
    for (const callId of [...new Set(callIds)].sort()) await switchboard.retell(tx, callId);
  });
}
