import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { CrmRow } from './tables';

export function crmsOf({ sql }: Handle, orgId: string): Promise<CrmRow[]> {
  return sql.selectFrom('crms').selectAll().where('orgId', '=', orgId).orderBy('id').execute();
}

export function lockCrm(tx: Transaction, id: string): Promise<CrmRow | undefined> {
  return locking(tx, tx.sql.selectFrom('crms').selectAll().where('id', '=', id)).executeTakeFirst();
}

export async function insertCrm({ sql }: Transaction, row: CrmRow): Promise<void> {
  await sql.insertInto('crms').values(row).execute();
}

export async function updateCrm({ sql }: Transaction, id: string, changes: Partial<CrmRow>): Promise<void> {
  await sql.updateTable('crms').set(changes).where('id', '=', id).execute();
}

export async function deleteCrm({ sql }: Transaction, id: string): Promise<void> {
  await sql.deleteFrom('crms').where('id', '=', id).execute();
}
