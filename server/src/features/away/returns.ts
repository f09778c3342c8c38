import { type Absence, awayTag, type Notice } from '@bpc/protocol';
import { second, timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { Hours } from '../hours';
import type { Messaging } from '../messaging';
import type { Notifications } from '../notifications';
import type { Away } from './away';

/** Held messages arrive as a shift starts, so the notification waits until they have stopped coming. */
const settleMs = 3 * second;

/** There is one only if something new needs the person. What an earlier one told of is counted, but never nags. */
async function compose(away: Away, userId: string, { since, until }: Absence): Promise<Notice | undefined> {
  const { items } = await away.summary(userId);
  const waiting = items.filter(({ section }) => section === 'needsYou');
  if (!waiting.some(({ at }) => at >= since)) return undefined;
  return {
    id: `${awayTag}/${until}`,
    tag: awayTag,
    event: { type: 'away' },
    path: '/app/messages/away',
    title: 'While you were away',
    body: waiting.length === 1 ? '1 thing needs you' : `${waiting.length} things need you`,
  };
}

/** Gives whoever comes back on duty their summary, and its one notification. */
export function followReturns(
  { clock }: Platform,
  { hours, messaging, notifications }: { hours: Hours; messaging: Messaging; notifications: Notifications },
  away: Away,
): void {
  const notice = notifications.notices.define<Absence>('away', {
    compose: (userId, fresh) => compose(away, userId, fresh),
  });
  const tell = (tx: Transaction, userId: string, fresh: Absence): Promise<void> =>
    notice.send(tx, userId, fresh, { at: timestamp(clock, settleMs), key: userId });

  hours.turned.listen(async (tx, { userId, onDuty, offSince }) => {
    if (!onDuty) return;
    const absence = { since: offSince, until: timestamp(clock) };
    await away.record(tx, userId, absence);
    await tell(tx, userId, absence);
  });

  messaging.signals.written.listen(async (tx, { added }) => {
    for (const { heldFor, createdAt } of added) {
      if (!heldFor) continue;
      await hours.catchUp(tx, heldFor);
      const arrival = { since: createdAt, until: timestamp(clock, 1) };
      for (const [userId, { onDuty }] of await hours.rota.of(tx, heldFor)) {
        // Whoever is still off will find it in the summary of their return.
        if (!onDuty) continue;
        await away.extend(tx, userId, arrival);
        await tell(tx, userId, arrival);
      }
    }
  });
}
