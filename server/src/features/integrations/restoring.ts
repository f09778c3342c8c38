import type { Transaction } from '../../platform/database/database';
import { settingsUnreadable } from './connectors';

/** For a restore under another key. Their contacts stay, and go on naming callers. */
export async function flagUnreadableCrms({ sql }: Transaction): Promise<{ orgId: string; name: string }[]> {
  await sql.updateTable('crms').set({ syncError: settingsUnreadable }).where('syncs', '=', 1).execute();
  await sql.updateTable('crms').set({ lookupError: settingsUnreadable }).where('syncs', '=', 0).execute();
  return sql.selectFrom('crms').select(['orgId', 'name']).orderBy('name').execute();
}
