import { among } from '../../../platform/database/bulk';
import { builtOnce } from '../../../platform/database/builtOnce';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { DeviceRow, SessionEnd } from '../tables';

const selectSessionStates = builtOnce((db, deviceIds: string[]) =>
  db.sql
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select(['devices.id', 'endedAs', 'lastSeenAt', 'role', 'plan', 'country', 'subscriptionStatus', 'pastDueSince'])
    .where(among(db, 'devices.id', deviceIds)),
);

export type SessionStates = Map<string, Awaited<ReturnType<typeof selectSessionStates>>[number]>;

export async function findSessionStates(db: Handle, deviceIds: string[]): Promise<SessionStates> {
  return new Map((await selectSessionStates(db, deviceIds)).map((state) => [state.id, state]));
}

export type OwnedDevice = DeviceRow & { orgId: string };

function deviceBy(
  { sql }: Handle,
  column: 'refreshHash' | 'devices.id',
  value: string,
): Promise<OwnedDevice | undefined> {
  return sql
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .selectAll('devices')
    .select('orgId')
    .where(column, '=', value)
    .executeTakeFirst();
}

export const deviceByRefreshHash = (db: Handle, hash: string): Promise<OwnedDevice | undefined> =>
  deviceBy(db, 'refreshHash', hash);

export const deviceById = (db: Handle, id: string): Promise<OwnedDevice | undefined> => deviceBy(db, 'devices.id', id);

export function liveDevicesOf({ sql }: Handle, userId: string, seenSince = ''): Promise<DeviceRow[]> {
  return sql
    .selectFrom('devices')
    .selectAll()
    .where('userId', '=', userId)
    .where('endedAs', 'is', null)
    .where((row) => row('lastSeenAt', '>', seenSince).or('isToken', '=', 1))
    .orderBy('lastSeenAt', 'desc')
    .execute();
}

export async function tokenIdsIn({ sql }: Handle, orgId: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select('devices.id')
    .where('orgId', '=', orgId)
    .where('isToken', '=', 1)
    .where('endedAs', 'is', null)
    .execute();
  return rows.map(({ id }) => id);
}

/** Ended ones too. */
export async function deviceIdsOf({ sql }: Handle, userId: string): Promise<string[]> {
  return (await sql.selectFrom('devices').select('id').where('userId', '=', userId).execute()).map(({ id }) => id);
}

export async function forgetDeviceNames({ sql }: Transaction, userId: string): Promise<void> {
  await sql.updateTable('devices').set({ name: '' }).where('userId', '=', userId).execute();
}

/** Passes over a device that is being changed, so that it cannot hold up the others. Its next request marks it. */
export async function markSeen(db: Handle, ids: string[], lastSeenAt: string): Promise<void> {
  const free = db.sql
    .selectFrom('devices')
    .select('id')
    .where(among(db, 'id', ids))
    .$if(db.engine === 'postgres', (query) => query.forNoKeyUpdate().skipLocked());
  await db.sql.updateTable('devices').set({ lastSeenAt }).where('id', 'in', free).execute();
}

/** Records the use of a refresh token. False when a later one has been used. */
export async function advanceGeneration(
  { sql }: Handle,
  id: string,
  generation: number,
  lastSeenAt: string,
): Promise<boolean> {
  const { numUpdatedRows } = await sql
    .updateTable('devices')
    .set({ generation, lastSeenAt })
    .where('id', '=', id)
    .where('generation', '<=', generation)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** A revocation is final: nothing turns it into a mere expiry. */
export async function endDevices(tx: Transaction, ids: string[], endedAs: SessionEnd): Promise<void> {
  await tx.sql
    .updateTable('devices')
    .set({ endedAs })
    .where(among(tx, 'id', ids))
    .where('endedAs', 'is distinct from', 'revoked')
    .execute();
}

/** The devices that count as signed in, but have not been seen since a moment. */
export async function idleDeviceIds({ sql }: Handle, since: string): Promise<string[]> {
  const rows = await sql
    .selectFrom('devices')
    .select('id')
    .where('endedAs', 'is', null)
    .where('isToken', '=', 0)
    .where('lastSeenAt', '<=', since)
    .execute();
  return rows.map(({ id }) => id);
}
