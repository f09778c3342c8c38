import { sql as fragment } from 'kysely';
import type { Handle } from '../../../platform/database/database';
import type { ContactRow } from '../tables';

/** The work contacts whose sort keys are one of these beginnings and then an id. */
export async function findByName({ sql, engine }: Handle, orgId: string, starts: string[]): Promise<ContactRow[]> {
  if (starts.length === 0) return [];
  const named = fragment`"orgId" = ${orgId} and "sourceId" = '' and "sortKey" > value and "sortKey" < value || '~'`;
  const query =
    engine === 'sqlite'
      ? fragment<ContactRow>`select contacts.* from json_each(${JSON.stringify(starts)}) cross join contacts where ${named}`
      : // The offset keeps PostgreSQL from reading all contacts, where its statistics predate a large import.
        fragment<ContactRow>`
          select found.* from unnest(${starts}::text[]) as value,
            lateral (select * from contacts where ${named} offset 0) as found`;
  return (await query.execute(sql)).rows;
}
