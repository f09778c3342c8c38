import { sql as fragment } from 'kysely';
import { builtOnce } from '../../platform/database/builtOnce';
import { among, insertRows, updateRows } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import { numbersOf } from './rows';
import type { ContactRow } from './tables';

/** Makes the writers of one source take turns. On SQLite, the transaction already holds the only write lock. */
export async function lockSource({ sql, engine }: Transaction, orgId: string, sourceId: string): Promise<void> {
  if (engine === 'postgres') await fragment`select pg_advisory_xact_lock(hashtext(${orgId + sourceId}))`.execute(sql);
}

export async function findRows(db: Handle, orgId: string, ids: string[]): Promise<ContactRow[]> {
  if (ids.length === 0) return [];
  // Given the organisation too, SQLite would walk all of its contacts.
  const rows = db.sql
    .selectFrom('contacts')
    .selectAll()
    .where(among(db, 'id', ids));
  return (await rows.execute()).filter((row) => row.orgId === orgId);
}

/** In any organisation. */
export async function isIdTaken({ sql }: Handle, id: string): Promise<boolean> {
  return (await sql.selectFrom('contacts').select('id').where('id', '=', id).execute()).length > 0;
}

export function findByExternalId(db: Handle, orgId: string, sourceId: string, ids: string[]): Promise<ContactRow[]> {
  return db.sql
    .selectFrom('contacts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('sourceId', '=', sourceId)
    .where(among(db, 'externalId', ids))
    .execute();
}

export function keysOfSource(
  { sql }: Handle,
  orgId: string,
  sourceId: string,
  after: string,
  limit: number,
): Promise<Pick<ContactRow, 'externalId'>[]> {
  const keys = sql.selectFrom('contacts').select('externalId').where('externalId', '>', after);
  return keys.where('orgId', '=', orgId).where('sourceId', '=', sourceId).orderBy('externalId').limit(limit).execute();
}

export const findByNumber = builtOnce((db, orgId: string, numbers: string[]) =>
  db.sql
    .selectFrom('contactNumbers')
    .innerJoin('contacts', 'contacts.id', 'contactId')
    .selectAll('contacts')
    .select('number')
    .where('contactNumbers.orgId', '=', orgId)
    .where(among(db, 'number', numbers)),
);

async function unindex(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.sql
    .deleteFrom('contactNumbers')
    .where(among(tx, 'contactId', ids))
    .execute();
  if (tx.engine !== 'sqlite') return;
  const places = fragment`select n from contacts where ${among(tx, 'id', ids)}`;
  await fragment`delete from "contactTerms" where rowid in (${places})`.execute(tx.sql);
}

export async function saveRows(tx: Transaction, added: ContactRow[], updated: ContactRow[]): Promise<void> {
  const rows = [...added, ...updated];
  const ids = rows.map(({ id }) => id);
  await unindex(tx, ids.slice(added.length));
  await insertRows(tx, 'contacts', added);
  await updateRows(tx, 'contacts', updated);
  const numbers = rows.flatMap((row) =>
    [...new Set(numbersOf(row).map(({ number }) => number))].map((number) => ({
      orgId: row.orgId,
      number,
      contactId: row.id,
    })),
  );
  await insertRows(tx, 'contactNumbers', numbers);
  if (tx.engine !== 'sqlite') return;
  const terms = fragment`select n, terms from contacts where ${among(tx, 'id', ids)} order by n`;
  await fragment`insert into "contactTerms" (rowid, terms) ${terms}`.execute(tx.sql);
}

export async function deleteRows(tx: Transaction, ids: string[]): Promise<void> {
  await unindex(tx, ids);
  await tx.sql
    .deleteFrom('contacts')
    .where(among(tx, 'id', ids))
    .execute();
}

/** PostgreSQL's index is on the table itself, and needs no such step. */
export async function reindexContacts({ sql, engine }: Transaction): Promise<void> {
  if (engine !== 'sqlite') return;
  await fragment`insert into "contactTerms" ("contactTerms") values ('delete-all')`.execute(sql);
  await fragment`insert into "contactTerms" (rowid, terms) select n, terms from contacts order by n`.execute(sql);
}
