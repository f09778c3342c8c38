import type { Absence } from '@bpc/protocol';
import { type Expression, sql as raw, type SqlBool } from 'kysely';
import { among } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { TextRow } from './tables';

/** Written out, since neither database uses a partial index for a bound value. */
const isUnseen: Expression<SqlBool> = raw`seen = 0`;

type Match = Partial<Pick<TextRow, 'id' | 'userId' | 'party' | 'clientId' | 'fromNumber' | 'direction'>>;

/** Newest first. */
export function findTexts({ sql }: Handle, match: Match, limit: number, before?: string): Promise<TextRow[]> {
  const matching = sql
    .selectFrom('texts')
    .selectAll()
    .where((is) => is.and(match));
  return (before ? matching.where('id', '<', before) : matching).orderBy('id', 'desc').limit(limit).execute();
}

export async function findText(db: Handle, match: Match): Promise<TextRow | undefined> {
  return (await findTexts(db, match, 1))[0];
}

export function findTextsById(db: Handle, ids: string[]): Promise<TextRow[]> {
  return db.sql
    .selectFrom('texts')
    .selectAll()
    .where(among(db, 'id', ids))
    .execute();
}

export function lockText(tx: Transaction, id: string): Promise<TextRow | undefined> {
  return locking(tx, tx.sql.selectFrom('texts').selectAll().where('id', '=', id)).executeTakeFirst();
}

/** False if its id or its `clientId` has been stored already. */
export async function insertText({ sql }: Transaction, row: TextRow): Promise<boolean> {
  const insert = sql
    .insertInto('texts')
    .values(row)
    .onConflict((conflict) => conflict.doNothing());
  return (await insert.returning('id').executeTakeFirst()) !== undefined;
}

export async function updateText({ sql }: Transaction, id: string, changes: Partial<TextRow>): Promise<void> {
  await sql.updateTable('texts').set(changes).where('id', '=', id).execute();
}

/** False if there was nothing to mark. */
export async function markSeen({ sql }: Transaction, userId: string, party: string, upTo: string): Promise<boolean> {
  const { numUpdatedRows } = await sql
    .updateTable('texts')
    .set({ seen: 1 })
    .where(isUnseen)
    .where((is) => is.and({ userId, party }))
    .where('id', '<=', upTo)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

interface UnseenCount {
  userId: string;
  party: string;
  count: number;
  newestId: string;
}

/** For each thread of these people that has any. */
export function countUnseen(db: Handle, userIds: string[], span?: Absence): Promise<UnseenCount[]> {
  const unseen = db.sql
    .selectFrom('texts')
    .select(({ fn }) => ['userId', 'party', fn.countAll<number>().as('count'), fn.max('id').as('newestId')])
    .where(isUnseen)
    .where(among(db, 'userId', userIds))
    .groupBy(['userId', 'party']);
  return (span ? unseen.where('createdAt', '>=', span.since).where('createdAt', '<', span.until) : unseen).execute();
}

export async function giveTexts({ sql }: Transaction, userId: string, heirId: string | null): Promise<void> {
  const texts = heirId
    ? sql.updateTable('texts').set({ userId: heirId, clientId: null }).where('userId', '=', userId)
    : sql.deleteFrom('texts').where('userId', '=', userId);
  await texts.execute();
}

export async function isOptedOut({ sql }: Handle, orgId: string, party: string): Promise<boolean> {
  const found = sql
    .selectFrom('textOptOuts')
    .select('party')
    .where((is) => is.and({ orgId, party }));
  return (await found.executeTakeFirst()) !== undefined;
}

export async function saveOptOut({ sql }: Transaction, orgId: string, party: string, on: boolean): Promise<void> {
  const change = on
    ? sql
        .insertInto('textOptOuts')
        .values({ orgId, party })
        .onConflict((conflict) => conflict.doNothing())
    : sql.deleteFrom('textOptOuts').where((is) => is.and({ orgId, party }));
  await change.execute();
}
