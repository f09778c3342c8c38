import { type Message, showsInRoom } from '@bpc/protocol';
import { sql as fragment, type Updateable } from 'kysely';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { FollowRow, MembershipRow } from '../tables';

export interface Seat {
  conversationId: string;
  userId: string;
}

export async function findMark(
  { sql }: Handle,
  { conversationId, userId }: Seat,
): Promise<{ readSeq: number; lastSeq: number } | undefined> {
  return sql
    .selectFrom('memberships')
    .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
    .select(['readSeq', 'lastSeq'])
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Changes a membership and raises its stamp. `ifReadBelow` keeps a mark from moving back in a race. */
export async function updateMembership(
  { sql }: Transaction,
  { conversationId, userId }: Seat,
  changes: Updateable<MembershipRow>,
  ifReadBelow?: number,
): Promise<void> {
  await sql
    .updateTable('memberships')
    .set((row) => ({ ...changes, stamp: row('stamp', '+', 1) }))
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .$if(ifReadBelow !== undefined, (query) => query.where('readSeq', '<', ifReadBelow ?? 0))
    .execute();
}

/** Keeps "Seen by" where it is, for a member's marks in a conversation and its threads. */
export async function holdShownMarks({ sql }: Transaction, { conversationId, userId }: Seat): Promise<void> {
  for (const table of ['memberships', 'follows'] as const) {
    await sql
      .updateTable(table)
      .set((row) => ({ shownSeq: row.ref('readSeq') }))
      .where('conversationId', '=', conversationId)
      .where('userId', '=', userId)
      .where('shownSeq', 'is', null)
      .execute();
  }
}

/** Moves the marks of one followed thread, or of all that have something new, and says whether any moved. */
export async function advanceThreadMarks(
  { sql }: Transaction,
  { conversationId, userId }: Seat,
  threadId: string | undefined,
  mark: Pick<FollowRow, 'readSeq' | 'shownSeq'>,
): Promise<boolean> {
  const marks = sql
    .updateTable('follows')
    .set(mark)
    .where('userId', '=', userId)
    .where('conversationId', '=', conversationId)
    .where('readSeq', '<', mark.readSeq)
    .where((follow) =>
      follow.exists(
        follow
          .selectFrom('messages')
          .select('seq')
          .whereRef('messages.threadId', '=', 'follows.threadId')
          .whereRef('messages.seq', '>', 'follows.readSeq'),
      ),
    );
  const { numUpdatedRows } = await (threadId ? marks.where('threadId', '=', threadId) : marks).executeTakeFirst();
  return numUpdatedRows > 0;
}

const shownSeq = fragment<number>`coalesce("shownSeq", "readSeq")`;

/** The members who were there for a message, and may be shown to have read it. */
export async function findReaders({ sql }: Handle, message: Message): Promise<string[]> {
  const { conversationId, threadId, seq } = message;
  const members = sql
    .selectFrom('memberships')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('joinSeq', '<', seq);
  const followers = sql
    .selectFrom('follows')
    .select('userId')
    .where('threadId', '=', threadId)
    .where(shownSeq, '>=', seq);
  const rows = await (
    showsInRoom(message) ? members.where(shownSeq, '>=', seq) : members.where('userId', 'in', followers)
  ).execute();
  return rows.map(({ userId }) => userId);
}

/** The members whose counts a message is, or would be, part of. */
export async function findYetToRead({ sql }: Handle, message: Message): Promise<string[]> {
  const { conversationId, threadId, seq } = message;
  const rows = await (showsInRoom(message)
    ? sql
        .selectFrom('memberships')
        .select('userId')
        .where('conversationId', '=', conversationId)
        .where('readSeq', '<', seq)
        .execute()
    : sql.selectFrom('follows').select('userId').where('threadId', '=', threadId).where('readSeq', '<', seq).execute());
  return rows.map(({ userId }) => userId);
}
