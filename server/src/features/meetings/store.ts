import type { MeetingQuery } from '@bpc/protocol';
import { among, insertRows } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { InviteRow, MeetingRow } from './tables';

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

export async function setFailedMails({ sql }: Transaction, id: string, addresses: string[]): Promise<void> {
  await sql
    .updateTable('meetings')
    .set({ failedMails: JSON.stringify(addresses) })
    .where('id', '=', id)
    .execute();
}

export function meetingsWithFailedMail({ sql }: Handle, orgId: string): Promise<MeetingRow[]> {
  return sql.selectFrom('meetings').selectAll().where('orgId', '=', orgId).where('failedMails', '<>', '[]').execute();
}

export function liveMeetingsOf({ sql }: Handle, orgId: string): Promise<MeetingRow[]> {
  return sql.selectFrom('meetings').selectAll().where('orgId', '=', orgId).where('state', '=', 'live').execute();
}

export function meetingsOfHost({ sql }: Handle, hostId: string): Promise<MeetingRow[]> {
  return sql.selectFrom('meetings').selectAll().where('hostId', '=', hostId).orderBy('id').execute();
}

export async function countLive(db: Handle, userIds: string[]): Promise<Map<string, number>> {
  const rows = await db.sql
    .selectFrom('meetingInvites')
    .innerJoin('meetings', 'meetings.id', 'meetingId')
    .select(({ fn }) => ['userId', fn.countAll().as('live')])
    .where(among(db, 'userId', userIds))
    .where('invited', '=', 1)
    .where('state', '=', 'live')
    .groupBy('userId')
    .execute();
  return new Map(rows.map(({ userId, live }) => [userId, Number(live)]));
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

export function findInvites(db: Handle, meetingIds: string[]): Promise<InviteRow[]> {
  return db.sql
    .selectFrom('meetingInvites')
    .selectAll()
    .where(among(db, 'meetingId', meetingIds))
    .execute();
}

/** With the host, and without those who only joined. */
export async function findInvited(db: Handle, meetingId: string): Promise<string[]> {
  return (await findInvites(db, [meetingId])).flatMap(({ userId, invited }) => (invited ? userId : []));
}

export async function setInvited(tx: Transaction, meetingId: string, userIds: string[]): Promise<void> {
  await tx.sql.deleteFrom('meetingInvites').where('meetingId', '=', meetingId).where('invited', '=', 1).execute();
  const rows = [...new Set(userIds)].map((userId) => ({ meetingId, userId, invited: 1 as const }));
  await insertRows(tx, 'meetingInvites', rows, 'on conflict ("meetingId", "userId") do update set invited = 1');
}

export function addJoiner(tx: Transaction, meetingId: string, userId: string): Promise<void> {
  return insertRows(tx, 'meetingInvites', [{ meetingId, userId, invited: 0 }], 'on conflict do nothing');
}

/** Takes someone off the meetings that they only joined through a conversation, and gives their ids. */
export async function dropJoiner({ sql }: Transaction, conversationId: string, userId: string): Promise<string[]> {
  const rows = await sql
    .deleteFrom('meetingInvites')
    .where('userId', '=', userId)
    .where('invited', '=', 0)
    .where('meetingId', 'in', sql.selectFrom('meetings').select('id').where('conversationId', '=', conversationId))
    .returning('meetingId')
    .execute();
  return rows.map(({ meetingId }) => meetingId);
}

export async function deleteRecordings(tx: Transaction, ids: string[]): Promise<void> {
  await tx.sql
    .deleteFrom('meetingRecordings')
    .where(among(tx, 'recordingId', ids))
    .execute();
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
