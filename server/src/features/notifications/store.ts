import { among, amongPairs, insertRows, type Pair } from '../../platform/database/bulk';
import { builtOnce } from '../../platform/database/builtOnce';
import type { Handle, Transaction } from '../../platform/database/database';
import type { ShownAlertRow, TargetRow } from './tables';

export async function hasWebPush({ sql }: Handle, orgId: string): Promise<boolean> {
  return Boolean(
    await sql.selectFrom('webPushOrganisations').selectAll().where('orgId', '=', orgId).executeTakeFirst(),
  );
}

export async function setWebPush(tx: Transaction, orgId: string, on: boolean): Promise<void> {
  if (on) return insertRows(tx, 'webPushOrganisations', [{ orgId }], 'on conflict do nothing');
  await tx.sql.deleteFrom('webPushOrganisations').where('orgId', '=', orgId).execute();
  await tx.sql.deleteFrom('pushTargets').where('orgId', '=', orgId).where('service', '=', 'web').execute();
}

const findOneTarget = builtOnce(({ sql }) => sql.selectFrom('pushTargets').select('deviceId').limit(1));

export async function anyTargets(db: Handle): Promise<boolean> {
  return (await findOneTarget(db)).length > 0;
}

export function findTargets(db: Handle, by: 'userId' | 'deviceId', ids: string[]): Promise<TargetRow[]> {
  return db.sql
    .selectFrom('pushTargets')
    .selectAll()
    .where(among(db, by, ids))
    .execute();
}

export async function deleteTargets(db: Handle, by: 'deviceId' | 'address', values: string[]): Promise<void> {
  await db.sql
    .deleteFrom('pushTargets')
    .where(among(db, by, values))
    .execute();
}

export async function putTarget(tx: Transaction, row: TargetRow): Promise<void> {
  await deleteTargets(tx, 'deviceId', [row.deviceId]);
  await deleteTargets(tx, 'address', [row.address]);
  await insertRows(tx, 'pushTargets', [row], 'on conflict do nothing');
}

export function putShownAlerts(tx: Transaction, rows: ShownAlertRow[]): Promise<void> {
  const distinct = [...new Map(rows.map((row) => [row.userId + row.tag, row])).values()];
  return insertRows(tx, 'shownAlerts', distinct, 'on conflict ("userId", tag) do update set seq = excluded.seq');
}

export function findShownAlerts(db: Handle, userIds: string[]): Promise<ShownAlertRow[]> {
  return db.sql
    .selectFrom('shownAlerts')
    .selectAll()
    .where(among(db, 'userId', userIds))
    .execute();
}

export async function deleteShownAlerts(tx: Transaction, userAndTags: Pair[]): Promise<void> {
  await tx.sql
    .deleteFrom('shownAlerts')
    .where(amongPairs(tx, ['userId', 'tag'], userAndTags))
    .execute();
}
