import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts } from '../accounts';
import type { Recordings } from '../recordings';
import { isBeingRung, leave } from './rules';
import { deleteLegs, deleteRecordings, findRecordings, giveLegs, legsOfUser, legsOnDevices, liveLegs } from './store';
import type { Switchboard } from './switchboard';
import type { Leg } from './tables';

/** Ends the calls of a device that is signed out or a person who goes, and clears up after one who is deleted. */
export function followDepartures(
  { realtime }: Platform,
  { accounts, recordings }: { accounts: Accounts; recordings: Recordings },
  switchboard: Switchboard,
): void {
  async function hangUp(tx: Transaction, legs: Leg[]): Promise<void> {
    for (const found of legs) {
      await switchboard.changeLeg(tx, found, (call, leg, now) =>
        leave(call, leg, now, isBeingRung(leg) ? 'unreachable' : null),
      );
    }
  }

  async function soundOf(tx: Transaction, legs: Leg[]): Promise<string[]> {
    const made = await findRecordings(
      tx,
      'legId',
      legs.map(({ id }) => id),
    );
    return [...made.map(({ recordingId }) => recordingId), ...legs.flatMap(({ voicemailId }) => voicemailId ?? [])];
  }

  accounts.sessions.ended.listen(async (tx, deviceIds) => hangUp(tx, await legsOnDevices(tx, deviceIds)));

  accounts.people.removed.listen(async (tx, { userId, how, heirId }) => {
    await hangUp(tx, await liveLegs(tx, [userId]));
    if (how !== 'deleted') return;
    const legs = await legsOfUser(tx, userId);
    const heirsOwn = new Set((heirId ? await legsOfUser(tx, heirId) : []).map(({ recordId }) => recordId));
    // Calls with customers belong to the business. Those with colleagues go with the person.
    const isInherited = (leg: Leg): boolean => heirId !== null && !leg.remoteUserId;
    const [inherited, dropped] = [legs.filter(isInherited), legs.filter((leg) => !isInherited(leg))];
    const erased = await soundOf(tx, dropped);
    await deleteRecordings(tx, erased);
    await recordings.remove(tx, erased);
    await deleteLegs(
      tx,
      dropped.map(({ id }) => id),
    );
    if (!heirId) return;
    await recordings.handOver(tx, await soundOf(tx, inherited), heirId);
    await giveLegs(
      tx,
      inherited.map(({ id, recordId }) => ({ id, recordId: heirsOwn.has(recordId) ? id : recordId })),
      heirId,
    );
    tx.afterCommit(() => realtime.emit(channels.user(heirId), 'calls:changed', null));
  });
}
