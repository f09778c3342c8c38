import { builtOnce } from '../../platform/database/builtOnce';
import { among, insertRows, updateRows } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { BreakthroughRow, DutyRow, UsualHoursRow } from './tables';

export const blankDuty = (id: string): DutyRow => ({
  id,
  rev: 0,
  shifts: null,
  daysOff: null,
  override: null,
  tappedAt: null,
  coverUserId: null,
  autoReply: null,
  allowUrgent: 1,
  alwaysThrough: null,
  offSince: null,
  onSince: null,
  dueAt: null,
});

export const findDuties = builtOnce((db, userIds: string[]) =>
  db.sql
    .selectFrom('duties')
    .selectAll()
    .where(among(db, 'id', userIds)),
);

/** Gives each person a row if they lack one, so that there is something to lock. */
export async function lockDuties(tx: Transaction, userIds: string[]): Promise<void> {
  await insertRows(tx, 'duties', [...userIds].sort().map(blankDuty), 'on conflict do nothing');
  const rows = tx.sql
    .selectFrom('duties')
    .select('id')
    .where(among(tx, 'id', userIds))
    .orderBy('id');
  await locking(tx, rows).execute();
}

export const saveDuties = (tx: Transaction, rows: DutyRow[]): Promise<void> => updateRows(tx, 'duties', rows);

/** Those who have named one of these people as their cover. */
export async function findCovered(db: Handle, coverIds: string[]): Promise<string[]> {
  const rows = db.sql
    .selectFrom('duties')
    .select('id')
    .where('coverUserId', 'is not', null)
    .where(among(db, 'coverUserId', coverIds));
  return (await rows.execute()).map(({ id }) => id);
}

export async function forgetPerson({ sql }: Transaction, userId: string): Promise<void> {
  await sql.deleteFrom('duties').where('id', '=', userId).execute();
  await sql
    .deleteFrom('breakthroughs')
    .where((row) => row('senderId', '=', userId).or('recipientId', '=', userId))
    .execute();
}

export const findUsualHours = builtOnce((db, orgIds: string[]) =>
  db.sql
    .selectFrom('usualHours')
    .selectAll()
    .where(among(db, 'orgId', orgIds)),
);

export async function putUsualHours({ sql }: Transaction, row: UsualHoursRow): Promise<void> {
  await sql
    .insertInto('usualHours')
    .values(row)
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet(row))
    .execute();
}

export async function findUses(
  { sql }: Handle,
  senderId: string,
  recipientId: string,
  since: string,
): Promise<string[]> {
  const rows = sql
    .selectFrom('breakthroughs')
    .select('usedAt')
    .where('senderId', '=', senderId)
    .where('recipientId', '=', recipientId)
    .where('usedAt', '>', since)
    .orderBy('usedAt');
  return (await rows.execute()).map(({ usedAt }) => usedAt);
}

/** Takes each slot that has not been used since a time, in one step, and says for which recipients it did. */
export async function takeSlots({ sql }: Transaction, slots: BreakthroughRow[], since: string): Promise<string[]> {
  const taken = sql
    .insertInto('breakthroughs')
    .values(slots)
    .onConflict((conflict) =>
      conflict
        .columns(['senderId', 'recipientId', 'slot'])
        .doUpdateSet((row) => ({ usedAt: row.ref('excluded.usedAt') }))
        .where('breakthroughs.usedAt', '<=', since),
    )
    .returning('recipientId');
  return (await taken.execute()).map(({ recipientId }) => recipientId);
}
