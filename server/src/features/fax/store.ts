import type { Absence, FaxQuery } from '@bpc/protocol';
import { among } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { FaxRow } from './tables';

type Match = { id: string; userId?: string } | { userId: string; clientId: string };

/** False if the same request has already made one. */
export async function insertFax({ sql }: Transaction, row: FaxRow): Promise<boolean> {
  const insert = sql.insertInto('faxes').values(row);
  const added = await insert
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return added.length > 0;
}

export function findFax({ sql }: Handle, match: Match): Promise<FaxRow | undefined> {
  return sql
    .selectFrom('faxes')
    .selectAll()
    .where((where) => where.and(match))
    .executeTakeFirst();
}

export function lockFax(tx: Transaction, match: Match): Promise<FaxRow | undefined> {
  const row = tx.sql
    .selectFrom('faxes')
    .selectAll()
    .where((where) => where.and(match));
  return locking(tx, row).executeTakeFirst();
}

export function updateFax({ sql }: Transaction, id: string, changes: Partial<FaxRow>): Promise<FaxRow> {
  return sql.updateTable('faxes').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export function deleteFaxes(
  { sql }: Transaction,
  match: { id: string } | { userId: string },
): Promise<Pick<FaxRow, 'id' | 'pdfKey'>[]> {
  return sql
    .deleteFrom('faxes')
    .where((where) => where.and(match))
    .returning(['id', 'pdfKey'])
    .execute();
}

/** Gives the keys of their files. */
export async function giveFaxes({ sql }: Transaction, userId: string, heirId: string): Promise<string[]> {
  const given = sql.updateTable('faxes').set({ userId: heirId, clientId: null }).where('userId', '=', userId);
  return (await given.returning('pdfKey').execute()).map(({ pdfKey }) => pdfKey);
}

export function pageOfFaxes({ sql }: Handle, userId: string, query: FaxQuery, limit: number): Promise<FaxRow[]> {
  const { box, before } = query;
  return sql
    .selectFrom('faxes')
    .selectAll()
    .where('userId', '=', userId)
    .$if(box !== 'all', (rows) => rows.where('direction', '=', box === 'inbox' ? 'inbound' : 'outbound'))
    .$if(before !== undefined, (rows) => rows.where('id', '<', before ?? ''))
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export async function countUnseen(db: Handle, userIds: string[]): Promise<Map<string, number>> {
  const counts = await db.sql
    .selectFrom('faxes')
    .select(({ fn }) => ['userId', fn.countAll<number>().as('count')])
    .where(among(db, 'userId', userIds))
    .where('seen', '=', 0)
    .groupBy('userId')
    .execute();
  return new Map(counts.map(({ userId, count }) => [userId, count]));
}

export function unseenDuring({ sql }: Handle, userId: string, absence: Absence, limit: number): Promise<FaxRow[]> {
  return sql
    .selectFrom('faxes')
    .selectAll()
    .where('userId', '=', userId)
    .where('seen', '=', 0)
    .where('createdAt', '>=', absence.since)
    .where('createdAt', '<', absence.until)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

/** A fax that never got through is no contact. */
export function lastFaxWith(
  db: Handle,
  userId: string,
  numbers: string[],
  before: string,
): Promise<FaxRow | undefined> {
  return db.sql
    .selectFrom('faxes')
    .selectAll()
    .where('userId', '=', userId)
    .where(among(db, 'remoteNumber', numbers))
    .where('createdAt', '<=', before)
    .where('status', 'in', ['delivered', 'received'])
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}
