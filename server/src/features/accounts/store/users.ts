import { among } from '../../../platform/database/bulk';
import { builtOnce } from '../../../platform/database/builtOnce';
import { type Handle, locking, type Transaction } from '../../../platform/database/database';
import { notFound } from '../../../platform/refusals';
import type { UserRow } from '../tables';

/** False when the email or the business number is taken. */
export async function insertUser({ sql }: Transaction, row: UserRow): Promise<boolean> {
  const inserted = await sql
    .insertInto('users')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return Boolean(inserted);
}

const findUser = builtOnce(({ sql }, id: string) => sql.selectFrom('users').selectAll().where('id', '=', id));

export async function requireUser(db: Handle, id: string): Promise<UserRow> {
  const [user] = await findUser(db, id);
  if (!user) throw notFound('person');
  return user;
}

export function lockUser(tx: Transaction, id: string): Promise<UserRow> {
  return locking(tx, tx.sql.selectFrom('users').selectAll().where('id', '=', id)).executeTakeFirstOrThrow();
}

export function usersByEmail(db: Handle, emails: string[]): Promise<UserRow[]> {
  return db.sql
    .selectFrom('users')
    .selectAll()
    .where(among(db, 'email', emails))
    .execute();
}

export const usersOf = builtOnce(({ sql }, orgId: string, afterRev: number) =>
  sql.selectFrom('users').selectAll().where('orgId', '=', orgId).where('rev', '>', afterRev).orderBy('rev'),
);

/** The organisation's row stays locked, so the numbers commit in order. */
export async function stampUsers(tx: Transaction, orgId: string, ids: string[]): Promise<void> {
  const { peopleRev } = await tx.sql
    .updateTable('organisations')
    .set((row) => ({ peopleRev: row('peopleRev', '+', 1) }))
    .where('id', '=', orgId)
    .returning('peopleRev')
    .executeTakeFirstOrThrow();
  await tx.sql
    .updateTable('users')
    .set({ rev: peopleRev })
    .where(among(tx, 'id', ids))
    .execute();
}

export function usersAmong(db: Handle, ids: string[]): Promise<Pick<UserRow, 'id' | 'displayName' | 'preferences'>[]> {
  return db.sql
    .selectFrom('users')
    .select(['id', 'displayName', 'preferences'])
    .where(among(db, 'id', ids))
    .execute();
}

const findOrgIds = builtOnce((db, ids: string[]) =>
  db.sql
    .selectFrom('users')
    .select('orgId')
    .where(among(db, 'id', ids)),
);

export async function countUsersAmong(db: Handle, orgId: string, ids: string[]): Promise<number> {
  return (await findOrgIds(db, ids)).filter((row) => row.orgId === orgId).length;
}

export function updateUser({ sql }: Transaction, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  return sql.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** Activates those who are still invited, and returns them. With no time zone, each takes their organisation's. */
export function activateUsers(tx: Transaction, ids: string[], timeZone: string | undefined): Promise<UserRow[]> {
  return tx.sql
    .updateTable('users')
    .set((user) => ({
      account: 'active',
      timeZone:
        timeZone ??
        user
          .selectFrom('organisations')
          .select('organisations.timeZone')
          .whereRef('organisations.id', '=', 'users.orgId'),
    }))
    .where(among(tx, 'id', ids))
    .where('account', '=', 'invited')
    .returningAll()
    .execute();
}
