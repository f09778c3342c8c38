import { timestamp } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Away } from '../away';
import type { Messaging } from '../messaging';
import type { TaskEditing } from './editing';
import type { TaskNews } from './news';
import { deleteUnshared, findTask, unassignAll } from './store';

/** Unassigns the tasks of someone who leaves a room, or is deleted. */
export function followDepartures(
  { jobs, database, clock }: Platform,
  { accounts, messaging, away }: { accounts: Accounts; messaging: Messaging; away: Away },
  { editing, news }: { editing: TaskEditing; news: TaskNews },
): void {
  // A job, because the leaving still holds the room's ledger, and a second one would hand out the same `rev`.
  const telling = jobs.define('tasks-unassigned', async (ids: string[]) => {
    for (const id of ids) {
      await database.write(async (tx) => {
        const found = await findTask(tx, id);
        if (found) await editing.lock(tx, found);
        const row = await findTask(tx, id);
        if (row) await news.tell(tx, 'updated', row);
      });
    }
  });

  async function unassign(tx: Transaction, userId: string, conversationId?: string): Promise<void> {
    const ids = await unassignAll(tx, userId, timestamp(clock), conversationId);
    if (ids.length === 0) return;
    away.announce(tx, userId);
    await telling.schedule(tx, ids);
  }

  messaging.signals.memberLeft.listen((tx, { userId, conversationId }) => unassign(tx, userId, conversationId));
  accounts.people.removed.listen(async (tx, { userId, how }) => {
    if (how !== 'deleted') return;
    await deleteUnshared(tx, userId);
    await unassign(tx, userId);
  });
}
