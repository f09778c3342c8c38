import type { Handle } from '../../platform/database/database';

export async function findPlace({ sql }: Handle, messageId: string): Promise<number | undefined> {
  return (await sql.selectFrom('searchEntries').select('n').where('messageId', '=', messageId).executeTakeFirst())?.n;
}

/** The place of the last entry from before a moment, or 0. */
export async function findPlaceBefore({ sql }: Handle, moment: string): Promise<number> {
  const last = sql
    .selectFrom('searchEntries')
    .select('n')
    .where('createdAt', '<', moment)
    .orderBy('createdAt', 'desc')
    .orderBy('n', 'desc');
  return (await last.limit(1).executeTakeFirst())?.n ?? 0;
}

export async function findLastPlace({ sql }: Handle): Promise<number> {
  return (
    (
      await sql
        .selectFrom('searchEntries')
        .select(({ fn }) => fn.max('n').as('n'))
        .executeTakeFirst()
    )?.n ?? 0
  );
}
