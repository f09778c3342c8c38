import { sql as fragment } from 'kysely';
import { day } from '../../platform/clock';
import { builtOnce } from '../../platform/database/builtOnce';
import type { Handle } from '../../platform/database/database';
import type {} from './tables';

export async function findPlace({ sql }: Handle, messageId: string): Promise<number | undefined> {
  return (await sql.selectFrom('searchEntries').select('n').where('messageId', '=', messageId).executeTakeFirst())?.n;
}

/** The place of the last entry from before a moment, or 0. */
async function findPlaceBefore({ sql }: Handle, moment: string): Promise<number> {
  const last = sql
    .selectFrom('searchEntries')
    .select('n')
    .where('createdAt', '<', moment)
    .orderBy('createdAt', 'desc')
    .orderBy('n', 'desc');
  return (await last.limit(1).executeTakeFirst())?.n ?? 0;
}

/** The first and last places of the entries from the day after a moment, or from the day before it. */
async function findPlacesBeside(
  { sql }: Handle,
  moment: string,
  side: 1 | -1,
): Promise<Record<'first' | 'last', number | null>> {
  const [from = '', to = ''] = [moment, new Date(Date.parse(moment) + side * day).toISOString()].sort();
  // With a bare `n`, the databases would walk the whole table in that order.
  return sql
    .selectFrom('searchEntries')
    .select([fragment<number | null>`min(n + 0)`.as('first'), fragment<number | null>`max(n + 0)`.as('last')])
    .where('createdAt', '>=', from)
    .where('createdAt', '<', to)
    .executeTakeFirstOrThrow();
}

// Places follow time only roughly: servers' clocks differ, and a clock can step back. These allow for a day of that.

/** A place at or before every entry from a moment on. */
export async function findFirstPlaceSince(db: Handle, moment: string): Promise<number> {
  return (await findPlacesBeside(db, moment, 1)).first ?? (await findPlaceBefore(db, moment)) + 1;
}

/** A place at or after every entry from before a moment. */
export async function findLastPlaceUntil(db: Handle, moment: string): Promise<number> {
  return (await findPlacesBeside(db, moment, -1)).last ?? findPlaceBefore(db, moment);
}

const findLast = builtOnce(({ sql }) => sql.selectFrom('searchEntries').select(({ fn }) => fn.max('n').as('n')));

export async function findLastPlace(db: Handle): Promise<number> {
  return (await findLast(db))[0]?.n ?? 0;
}
