import { sql as fragment } from 'kysely';
import { among } from '../../platform/database/bulk';
import type { Handle } from '../../platform/database/database';
import type { ContactRow } from './tables';

/** The contacts that a list or a search may show. */
export interface Scope {
  orgId: string;
  providers: ContactRow['provider'][];
}

export type Hit = Pick<ContactRow, 'id' | 'sortKey'>;

const lastCharacter = '\u{10FFFF}';

function within(db: Handle, { orgId, providers }: Scope): ReturnType<typeof among> {
  // The literal lets both databases use the index of work contacts.
  const kept = providers.length === 1 ? fragment`"sourceId" = ''` : among(db, 'provider', providers);
  return fragment`contacts."orgId" = ${orgId} and ${kept}`;
}

export function rowsAfter(db: Handle, scope: Scope, after: string, limit: number): Promise<ContactRow[]> {
  const rows = db.sql.selectFrom('contacts').selectAll().where(within(db, scope));
  return rows.where('sortKey', '>', after).orderBy('sortKey').limit(limit).execute();
}

export function hitsByName(db: Handle, scope: Scope, start: string, limit: number): Promise<Hit[]> {
  return db.sql
    .selectFrom('contacts')
    .select(['id', 'sortKey'])
    .where(within(db, scope))
    .where('sortKey', '>=', start)
    .where('sortKey', '<', start + lastCharacter)
    .orderBy('sortKey')
    .limit(limit)
    .execute();
}

/** Takes the tokeniser's terms, which hold nothing that either database reads as syntax. */
export async function hitsByWords(db: Handle, scope: Scope, words: string[], limit: number): Promise<Hit[]> {
  const query =
    db.engine === 'sqlite'
      ? fragment<Hit>`
          select id, "sortKey" from "contactTerms" cross join contacts
          where "contactTerms" match ${words.map((word) => `"${word}"*`).join(' AND ')}
            and n = "contactTerms".rowid and ${within(db, scope)}
          limit ${limit}`
      : // Seeing the limit, PostgreSQL would read the table in the hope of early matches.
        fragment<Hit>`
          with found as materialized (
            select id, "sortKey", "orgId", "sourceId", provider from contacts
            where array_to_tsvector(string_to_array(terms, ' ')) @@ ${words.map((word) => `'${word}':*`).join(' & ')}::tsquery
          )
          select id, "sortKey" from found as contacts where ${within(db, scope)} limit ${limit}`;
  return (await query.execute(db.sql)).rows;
}

export async function hitsByDigits(db: Handle, scope: Scope, start: string, limit: number): Promise<Hit[]> {
  const query = fragment<Hit>`
    select id, "sortKey" from "contactNumbers" as held cross join contacts
    where held."orgId" = ${scope.orgId} and number >= ${start} and number < ${start + lastCharacter}
      and id = "contactId" and ${within(db, scope)}
    order by number limit ${limit}`;
  return (await query.execute(db.sql)).rows;
}
