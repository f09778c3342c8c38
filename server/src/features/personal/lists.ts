import { type PersonalList, Refusal } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import { channels, type Realtime } from '../../platform/realtime/realtime';
import { countOwn, type OwnTable } from './store';

export function announceChange(
  tx: Transaction,
  realtime: Realtime,
  list: PersonalList,
  rows: { userId: string }[],
): void {
  const to = [...new Set(rows.map(({ userId }) => channels.user(userId)))];
  if (to.length > 0) tx.afterCommit(() => realtime.emit(to, 'personal:changed', { list }));
}

/** Call it after adding a row: the refusal rolls that back. */
export async function requireWithin(
  tx: Transaction,
  table: OwnTable,
  userId: string,
  limit: number,
  things: string,
): Promise<void> {
  if ((await countOwn(tx, table, userId)) > limit) {
    throw new Refusal('limit_reached', `You can have at most ${limit.toLocaleString('en')} ${things}.`);
  }
}
