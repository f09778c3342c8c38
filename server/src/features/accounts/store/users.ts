import type { SelectQueryBuilder } from 'kysely';
import { builtOnce } from '../../../platform/database/builtOnce';
import { among, insertRows } from '../../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../../platform/database/database';
import type { Tables } from '../../../platform/database/schema';
import { notFound } from '../../../platform/refusals';
import type { UserRow } from '../tables';

/** Leaves out a row whose email or business number is taken. */
export function insertUsers(tx: Transaction, rows: UserRow[]): Promise<void> {
  return insertRows(tx, 'users', rows, 'on conflict do nothing');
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

export function usersAmong(
  db: Handle,
  ids: string[],
): Promise<Pick<UserRow, 'id' | 'displayName' | 'email' | 'preferences'>[]> {
  return db.sql
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'preferences'])
    .where(among(db, 'id', ids))
    .execute();
}

/** Someone who has never signed in is taken to be in their organisation's zone. */
export const zonesOf = builtOnce((db, ids: string[]) =>
  db.sql
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(({ fn }) => ['users.id', 'orgId', fn.coalesce('users.timeZone', 'organisations.timeZone').as('timeZone')])
    .where(among(db, 'users.id', ids)),
);

export type UserState = Pick<UserRow, 'id' | 'orgId' | 'displayName' | 'account'>;

const selectStates = (db: Handle, ids: string[]): SelectQueryBuilder<Tables, 'users', UserState> =>
  db.sql
    .selectFrom('users')
    .select(['id', 'orgId', 'displayName', 'account'])
    .where(among(db, 'id', ids));

const findStates = builtOnce(selectStates);

/** With a lock, none of them can be removed until the commit. `update` is for a transaction that will change them. */
export function statesOf(db: Handle, ids: string[], lock?: 'share' | 'update'): Promise<UserState[]> {
  if (!lock || db.engine === 'sqlite') return findStates(db, ids);
  const query = selectStates(db, ids).orderBy('id');
  return (lock === 'share' ? query.forShare() : query.forNoKeyUpdate()).execute();
}

export function lockWithAdministrators(tx: Transaction, orgId: string, ids: string[]): Promise<UserRow[]> {
  const query = tx.sql
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', orgId)
    .where((user) => user.or([user('role', '=', 'admin'), among(tx, 'id', ids)]))
    .orderBy('id');
  return locking(tx, query).execute();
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
