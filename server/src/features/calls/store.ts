import { type CallQuery, liveCallStates } from '@bpc/protocol';
import { builtOnce } from '../../platform/database/builtOnce';
import { among, updateRows } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { Call, CallRow, Leg } from './tables';

/** Whether the call is new. */
export async function insertCall({ sql }: Transaction, row: CallRow): Promise<boolean> {
  const inserted = sql
    .insertInto('calls')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id');
  return Boolean(await inserted.executeTakeFirst());
}

async function withLegs(db: Handle, rows: CallRow[]): Promise<Call[]> {
  const calls = new Map(rows.map((row): [string, Call] => [row.id, { ...row, legs: [] }]));
  const legs = db.sql
    .selectFrom('callLegs')
    .selectAll()
    .where(among(db, 'callId', [...calls.keys()]));
  for (const leg of await legs.orderBy('id').execute()) calls.get(leg.callId)?.legs.push(leg);
  return [...calls.values()];
}

export async function findCalls(db: Handle, ids: string[]): Promise<Call[]> {
  return withLegs(
    db,
    await db.sql
      .selectFrom('calls')
      .selectAll()
      .where(among(db, 'id', ids))
      .execute(),
  );
}

export async function lockCall(tx: Transaction, id: string): Promise<Call | undefined> {
  const rows = await locking(tx, tx.sql.selectFrom('calls').selectAll().where('id', '=', id)).execute();
  return (await withLegs(tx, rows))[0];
}

export async function saveCall({ sql }: Transaction, { legs: _, ...row }: Call, changed: Leg[]): Promise<void> {
  await sql.updateTable('calls').set(row).where('id', '=', row.id).execute();
  for (const leg of changed) {
    await sql
      .insertInto('callLegs')
      .values(leg)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(leg))
      .execute();
  }
}

export function findLeg({ sql }: Handle, match: Partial<Leg>): Promise<Leg | undefined> {
  return sql
    .selectFrom('callLegs')
    .selectAll()
    .where((leg) => leg.and(match))
    .executeTakeFirst();
}

export const liveLegs = builtOnce((db, userIds: string[]) =>
  db.sql
    .selectFrom('callLegs')
    .selectAll()
    .where(among(db, 'userId', userIds))
    .where('endedAt', 'is', null),
);

/** An organisation's live legs that lead to an outside number. */
export function liveOutsideLegs({ sql }: Handle, orgId: string): Promise<Pick<Leg, 'callId' | 'remoteNumber'>[]> {
  return sql
    .selectFrom('callLegs')
    .innerJoin('calls', 'calls.id', 'callId')
    .select(['callId', 'remoteNumber'])
    .where('orgId', '=', orgId)
    .where('endedAt', 'is', null)
    .where('remoteUserId', 'is', null)
    .where('remoteNumber', 'is not', null)
    .execute();
}

export function legsOnDevices(db: Handle, deviceIds: string[]): Promise<Leg[]> {
  return db.sql
    .selectFrom('callLegs')
    .selectAll()
    .where(among(db, 'deviceId', deviceIds))
    .where('endedAt', 'is', null)
    .execute();
}

export function pageOfLegs(
  { sql }: Handle,
  userId: string,
  { view, before }: CallQuery,
  limit: number,
): Promise<Leg[]> {
  let legs = sql.selectFrom('callLegs').selectAll().where('userId', '=', userId);
  if (view === 'missed') legs = legs.where('state', '=', 'missed').where('covered', '=', 0);
  if (view === 'voicemail') legs = legs.where('voicemail', 'is not', null).where('voicemail', '!=', 'leaving');
  if (before) legs = legs.where('id', '<', before);
  return legs.orderBy('id', 'desc').limit(limit).execute();
}

/** The person of each leg that matches. With `group by`, SQLite would read a whole history to count its voicemail. */
export async function ownersOfLegs(db: Handle, userIds: string[], match: Partial<Leg>): Promise<string[]> {
  const legs = db.sql
    .selectFrom('callLegs')
    .select('userId')
    .where(among(db, 'userId', userIds))
    .where((leg) => leg.and(match));
  return (await legs.execute()).flatMap(({ userId }) => userId ?? []);
}

export function lastLegWith(db: Handle, userId: string, numbers: string[], before: string): Promise<Leg | undefined> {
  return db.sql
    .selectFrom('callLegs')
    .selectAll()
    .where('userId', '=', userId)
    .where(among(db, 'remoteNumber', numbers))
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The newest calls before a time that came off duty, and that a person did not answer or decline. */
export function legsMissedOffDuty({ sql }: Handle, userId: string, before: string, limit: number): Promise<Leg[]> {
  return sql
    .selectFrom('callLegs')
    .selectAll()
    .where('userId', '=', userId)
    .where('state', '=', 'missed')
    .where('startedAt', '<', before)
    .where((leg) => leg('reason', '=', 'off_duty').or('through', 'is not', null))
    .where((leg) => leg('reason', 'is', null).or('reason', '!=', 'declined'))
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** By colleague or number, the newest leg after this one in which a person rang them or answered them. */
export async function lastContacts(
  { sql }: Handle,
  userId: string,
  after: string,
): Promise<Map<string | null, string>> {
  const legs = sql
    .selectFrom('callLegs')
    .select(['id', 'remoteUserId', 'remoteNumber'])
    .where('userId', '=', userId)
    .where('id', '>', after)
    .where((leg) =>
      leg('answeredAt', 'is not', null).or(leg('direction', '=', 'outbound').and('state', '!=', 'failed')),
    )
    .orderBy('id');
  return new Map(
    (await legs.execute()).map(({ id, remoteUserId, remoteNumber }) => [remoteUserId ?? remoteNumber, id]),
  );
}

export async function markSeen({ sql }: Handle, userId: string, upTo: string): Promise<void> {
  const unseen = sql.updateTable('callLegs').where('userId', '=', userId).where('seen', '=', 0);
  await unseen.where('id', '<=', upTo).set({ seen: 1 }).execute();
}

/** False once the seat no longer holds a live call. */
export async function renewSeat({ sql }: Handle, { id, seat }: Leg, dueAt: string): Promise<boolean> {
  const renewed = sql
    .updateTable('callLegs')
    .set((leg) => ({ dueAt: leg.case().when('dueAt', '<', dueAt).then(dueAt).else(leg.ref('dueAt')).end() }))
    .where('id', '=', id)
    .where('seat', '=', seat)
    .where('state', 'in', liveCallStates)
    .returning('id');
  return Boolean(await renewed.executeTakeFirst());
}

export async function addRecording({ sql }: Transaction, recordingId: string, legId: string): Promise<void> {
  await sql.insertInto('callRecordings').values({ recordingId, legId }).execute();
}

export function findRecordings(
  db: Handle,
  column: 'legId' | 'recordingId',
  ids: string[],
): Promise<{ recordingId: string; legId: string }[]> {
  return db.sql
    .selectFrom('callRecordings')
    .selectAll()
    .where(among(db, column, ids))
    .orderBy('recordingId')
    .execute();
}

export async function deleteRecordings(tx: Transaction, ids: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('callRecordings')
    .where(among(tx, 'recordingId', ids))
    .execute();
}

export function legsOfUser({ sql }: Handle, userId: string): Promise<Leg[]> {
  return sql.selectFrom('callLegs').selectAll().where('userId', '=', userId).execute();
}

export async function deleteLegs(tx: Transaction, ids: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('callLegs')
    .where(among(tx, 'id', ids))
    .execute();
}

export function giveLegs(tx: Transaction, legs: Pick<Leg, 'id' | 'recordId'>[], userId: string): Promise<void> {
  return updateRows(
    tx,
    'callLegs',
    legs.map((leg) => ({ ...leg, userId })),
  );
}
