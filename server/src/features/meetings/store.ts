import type { MeetingQuery } from '@bpc/protocol';
import { among, insertRows } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { MeetingRow } from './tables';

/** Whether the meeting is new. */
export async function insertMeeting({ sql }: Transaction, row: MeetingRow): Promise<boolean> {
  const inserted = sql
    .insertInto('meetings')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id');
  return Boolean(await inserted.executeTakeFirst());
}

export function findMeeting({ sql }: Handle, column: 'id' | 'code', value: string): Promise<MeetingRow | undefined> {
  return sql.selectFrom('meetings').selectAll().where(column, '=', value).executeTakeFirst();
}

export function lockMeeting(tx: Transaction, id: string): Promise<MeetingRow | undefined> {
  return locking(tx, tx.sql.selectFrom('meetings').selectAll().where('id', '=', id)).executeTakeFirst();
}

export async function saveMeeting({ sql }: Transaction, { id, ...row }: MeetingRow): Promise<void> {
  await sql.updateTable('meetings').set(row).where('id', '=', id).execute();
}

export function liveMeetingsOf({ sql }: Handle, orgId: string): Promise<MeetingRow[]> {
  return sql.selectFrom('meetings').selectAll().where('orgId', '=', orgId).where('state', '=', 'live').execute();
}

export function pageOfMeetings(
  { sql }: Handle,
  userId: string,
  view: MeetingQuery['view'],
  after: MeetingRow | undefined,
  limit: number,
): Promise<MeetingRow[]> {
  const [order, beyond] = view === 'past' ? (['desc', '<'] as const) : (['asc', '>'] as const);
  let rows = sql
    .selectFrom('meetingInvites')
    .innerJoin('meetings', 'meetings.id', 'meetingId')
    .selectAll('meetings')
    .where('userId', '=', userId)
    .where('state', 'in', view === 'past' ? ['ended', 'cancelled'] : ['scheduled', 'live']);
  if (after) rows = rows.where((row) => row(row.refTuple('startAt', 'id'), beyond, row.tuple(after.startAt, after.id)));
  return rows.orderBy('startAt', order).orderBy('id', order).limit(limit).execute();
}

export function findInvites(db: Handle, meetingIds: string[]): Promise<{ meetingId: string; userId: string }[]> {
  return db.sql
    .selectFrom('meetingInvites')
    .selectAll()
    .where(among(db, 'meetingId', meetingIds))
    .execute();
}

export function addInvites(tx: Transaction, meetingId: string, userIds: string[]): Promise<void> {
  const rows = [...new Set(userIds)].map((userId) => ({ meetingId, userId }));
  return insertRows(tx, 'meetingInvites', rows, 'on conflict do nothing');
}

export async function clearInvites({ sql }: Transaction, meetingId: string): Promise<void> {
  await sql.deleteFrom('meetingInvites').where('meetingId', '=', meetingId).execute();
}

export async function addRecording({ sql }: Transaction, recordingId: string, meetingId: string): Promise<void> {
  await sql.insertInto('meetingRecordings').values({ recordingId, meetingId }).execute();
}

export function findRecordings(
  db: Handle,
  column: 'meetingId' | 'recordingId',
  ids: string[],
): Promise<{ recordingId: string; meetingId: string }[]> {
  return db.sql
    .selectFrom('meetingRecordings')
    .selectAll()
    .where(among(db, column, ids))
    .orderBy('recordingId')
    .execute();
}
