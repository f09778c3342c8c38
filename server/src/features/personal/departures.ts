import type { Accounts } from '../accounts';
import type { Scheduler } from './scheduled/scheduler';
import { deleteOwn } from './store';

/** Nothing is sent in the name of someone who is gone, and deleting them erases all that they kept. */
export function clearUpAfterLeavers({ people }: Accounts, scheduler: Scheduler): void {
  people.removed.listen(async (tx, { userId, how }) => {
    await scheduler.cancelAll(tx, userId);
    if (how !== 'deleted') return;
    for (const table of ['drafts', 'saves', 'activity'] as const) await deleteOwn(tx, table, userId);
  });
}
