import { builtOnce } from '../../platform/database/builtOnce';
import { among } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import type { SpamRow } from './tables';

export const findSpam = builtOnce((db, orgId: string, numbers: string[]) =>
  db.sql
    .selectFrom('spamNumbers')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(among(db, 'number', numbers)),
);

export function spamBefore({ sql }: Handle, orgId: string, limit: number, before?: string): Promise<SpamRow[]> {
  const rows = sql.selectFrom('spamNumbers').selectAll().where('orgId', '=', orgId);
  return (before ? rows.where('id', '<', before) : rows).orderBy('id', 'desc').limit(limit).execute();
}

/** A number that is already listed keeps its entry, and its note unless it is given another. */
export function saveSpam({ sql }: Transaction, row: SpamRow): Promise<SpamRow> {
  const { note, number } = row;
  return sql
    .insertInto('spamNumbers')
    .values(row)
    .onConflict((conflict) => conflict.columns(['orgId', 'number']).doUpdateSet(note ? { note } : { number }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function deleteSpam({ sql }: Transaction, orgId: string, numbers: string[]): Promise<SpamRow[]> {
  const listed = sql.deleteFrom('spamNumbers').where('orgId', '=', orgId).where('number', 'in', numbers);
  return listed.returningAll().execute();
}
