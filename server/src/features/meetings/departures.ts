import { isOver } from '@bpc/protocol';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts } from '../accounts';
import type { Messaging } from '../messaging';
import { type Agenda, callOff } from './agenda';
import type { Sittings } from './room/sitting';
import { dropJoiner, findRecordings, meetingsOfHost } from './store';

/** Cancels the meetings of a host who goes, and takes back what someone had only through a conversation. */
export function followDepartures(
  { realtime }: Platform,
  { accounts, messaging }: { accounts: Accounts; messaging: Messaging },
  agenda: Agenda,
  sittings: Sittings,
): void {
  accounts.people.removed.listen(async (tx, { userId, how }) => {
    const hosted = await meetingsOfHost(tx, userId);
    for (const { id } of hosted.filter((meeting) => !isOver(meeting))) await sittings.change(tx, id, callOff);
    if (how !== 'deleted') return;
    const ids = hosted.map(({ id }) => id);
    for (const { meetingId, recordingId } of await findRecordings(tx, 'meetingId', ids)) {
      await sittings.change(tx, meetingId, (sitting) => agenda.erase(tx, sitting, [recordingId]));
    }
  });

  messaging.signals.memberLeft.listen(async (tx, { conversationId, userId }) => {
    for (const id of await dropJoiner(tx, conversationId, userId)) {
      await sittings.change(tx, id, (sitting) => {
        // A seat that the host has taken away stays so.
        const own = sitting.seats.filter((seat) => seat.userId === userId && seat.status !== 'removed');
        for (const seat of own) sitting.vacate(seat, 'ended');
      });
      tx.afterCommit(() => realtime.emit(channels.user(userId), 'meetings:changed', { id }));
    }
  });
}
