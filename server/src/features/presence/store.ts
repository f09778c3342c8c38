import type { Updateable } from 'kysely';
import { among } from '../../platform/database/bulk';
import { builtOnce } from '../../platform/database/builtOnce';
import type { Transaction } from '../../platform/database/database';
import type { StatusTable } from './tables';

export const findStatuses = builtOnce((db, userIds: string[]) =>
  db.sql
    .selectFrom('statuses')
    .selectAll()
    .where(among(db, 'userId', userIds)),
);

export async function putStatus({ sql }: Transaction, userId: string, changes: Updateable<StatusTable>): Promise<void> {
  await sql
    .insertInto('statuses')
    .values({ ...changes, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .execute();
}
