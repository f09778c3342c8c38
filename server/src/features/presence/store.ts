import type { Selectable, Updateable } from 'kysely';
import { among } from '../../platform/database/bulk';
import type { Handle, Transaction } from '../../platform/database/database';
import type { StatusTable } from './tables';

export function findStatuses(db: Handle, userIds: string[]): Promise<Selectable<StatusTable>[]> {
  return db.sql
    .selectFrom('statuses')
    .selectAll()
    .where(among(db, 'userId', userIds))
    .execute();
}

export async function putStatus({ sql }: Transaction, userId: string, changes: Updateable<StatusTable>): Promise<void> {
  await sql
    .insertInto('statuses')
    .values({ ...changes, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .execute();
}
