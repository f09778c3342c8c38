import { type Absence, limits, type TaskList, type TaskSummary } from '@bpc/protocol';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { among } from '../../platform/database/bulk';
import { type Handle, locking, type Transaction } from '../../platform/database/database';
import type { Tables } from '../../platform/database/schema';
import type { Messaging } from '../messaging';
import { firstDonePosition, unassigned } from './rows';
import type { TaskRow } from './tables';

export interface Viewer {
  userId: string;
  orgId: string;
  lookups: Messaging['lookups'];
}

type Builder = ExpressionBuilder<Tables, 'tasks'>;
type Condition = Expression<SqlBool>;

function inRoomsOf(db: Handle, eb: Builder, { userId, lookups }: Viewer): Condition {
  return eb('conversationId', 'in', lookups.selectJoins(db, userId).clearSelect().select('conversationId'));
}

/** The one access rule: a conversation's task is for its members, and any other for its creator and assignee. */
function visibleTo(db: Handle, eb: Builder, viewer: Viewer): Condition {
  const isParty = eb('creatorId', '=', viewer.userId).or('assigneeId', '=', viewer.userId);
  return eb.or([eb('conversationId', 'is', null).and(isParty), inRoomsOf(db, eb, viewer)]);
}

export function findVisible(db: Handle, viewer: Viewer, id: string): Promise<TaskRow | undefined> {
  return db.sql
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', id)
    .where((eb) => visibleTo(db, eb, viewer))
    .executeTakeFirst();
}

/** One more than a page. */
export function findPage(db: Handle, viewer: Viewer, list: TaskList, after = ''): Promise<TaskRow[]> {
  const conditions: Record<TaskList, (eb: Builder) => Condition[]> = {
    // An assignee is always a member.
    assigned: (eb) => [eb('assigneeId', '=', viewer.userId)],
    created: (eb) => [
      eb('creatorId', '=', viewer.userId),
      // A filter on the creator's index, where a plain `or` would tempt a planner to gather and sort.
      eb
        .case()
        .when('conversationId', 'is', null)
        .then(eb.lit(true))
        .else(inRoomsOf(db, eb, viewer))
        .end(),
    ],
    room: (eb) => [eb('orgId', '=', viewer.orgId), eb('conversationId', 'is not', null), inRoomsOf(db, eb, viewer)],
  };
  return db.sql
    .selectFrom('tasks')
    .selectAll()
    .where((eb) => eb.and(conditions[list](eb)))
    .where('position', '>', after)
    .orderBy('position')
    .limit(limits.pageSize + 1)
    .execute();
}

export function findUnfinishedAbout(db: Handle, viewer: Viewer, contactId: string): Promise<TaskRow[]> {
  return db.sql
    .selectFrom('tasks')
    .selectAll()
    .where('contactId', '=', contactId)
    .where('position', '<', firstDonePosition)
    .where((eb) => visibleTo(db, eb, viewer))
    .orderBy('position')
    .limit(limits.pageSize + 1)
    .execute();
}

/** What others gave a person in an absence, and they have not begun. */
export function findUnstarted({ sql }: Handle, userId: string, { since, until }: Absence): Promise<TaskRow[]> {
  return sql
    .selectFrom('tasks')
    .selectAll()
    .where('assigneeId', '=', userId)
    .where('unseen', 'in', [0, 1]) // Lets the index reach the time.
    .where('assignedAt', '>=', since)
    .where('assignedAt', '<', until)
    .where('status', '=', 'open')
    .orderBy('assignedAt', 'desc')
    .limit(limits.awayItems + 1)
    .execute();
}

export function findTask({ sql }: Handle, id: string): Promise<TaskRow | undefined> {
  return sql.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function lockTask(tx: Transaction, id: string): Promise<void> {
  await locking(tx, tx.sql.selectFrom('tasks').select('id').where('id', '=', id)).execute();
}

export async function findIdOfRequest(
  { sql }: Handle,
  request: Pick<TaskRow, 'creatorId' | 'clientId'>,
): Promise<string | undefined> {
  const row = await sql
    .selectFrom('tasks')
    .select('id')
    .where('clientId', '=', request.clientId)
    .where('creatorId', '=', request.creatorId)
    .executeTakeFirst();
  return row?.id;
}

/** False if the same request has made a task already. */
export async function insertTask({ sql }: Transaction, row: TaskRow): Promise<boolean> {
  const inserted = await sql
    .insertInto('tasks')
    .values(row)
    .onConflict((conflict) => conflict.columns(['clientId', 'creatorId']).doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function saveTask({ sql }: Transaction, { id, ...columns }: TaskRow): Promise<void> {
  await sql.updateTable('tasks').set(columns).where('id', '=', id).execute();
}

export async function deleteTask({ sql }: Transaction, id: string): Promise<void> {
  await sql.deleteFrom('tasks').where('id', '=', id).execute();
}

/** In one conversation, or everywhere. Gives the ids of those that changed. */
export async function unassignAll(
  { sql }: Transaction,
  userId: string,
  now: string,
  conversationId?: string,
): Promise<string[]> {
  const rows = await sql
    .updateTable('tasks')
    .set({ ...unassigned, updatedAt: now })
    .where((eb) => eb.and({ assigneeId: userId, conversationId }))
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** A person's tasks that are in no conversation and with nobody else. */
export async function deleteUnshared({ sql }: Transaction, userId: string): Promise<void> {
  await sql
    .deleteFrom('tasks')
    .where('creatorId', '=', userId)
    .where('conversationId', 'is', null)
    .where((eb) => eb('assigneeId', 'is', null).or('assigneeId', '=', userId))
    .execute();
}

export async function countUnseen(db: Handle, userIds: string[]): Promise<Map<string, TaskSummary>> {
  const rows = await db.sql
    .selectFrom('tasks')
    .select(({ fn }) => ['assigneeId', fn.countAll().as('unseen'), fn.max('assignedAt').as('newestAt')])
    .where(among(db, 'assigneeId', userIds))
    .where('unseen', '=', 1)
    .groupBy('assigneeId')
    .$narrowType<{ assigneeId: string }>()
    .execute();
  return new Map(rows.map(({ assigneeId, unseen, newestAt }) => [assigneeId, { unseen: Number(unseen), newestAt }]));
}

export type Sighting = { id: string } | { upTo: string };

/** True if any was unseen. */
/** Gives the ids of those that were unseen. */
export async function markSeen({ sql }: Transaction, userId: string, which: Sighting): Promise<string[]> {
  const rows = await sql
    .updateTable('tasks')
    .set({ unseen: 0 })
    .where('assigneeId', '=', userId)
    .where('unseen', '=', 1)
    .where((eb) => ('id' in which ? eb('id', '=', which.id) : eb('assignedAt', '<=', which.upTo)))
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}
