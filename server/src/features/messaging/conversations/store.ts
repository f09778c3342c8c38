import type { ConversationInfo } from '@bpc/protocol';
import type { SelectQueryBuilder } from 'kysely';
import { among, insertRows, updateRows } from '../../../platform/database/bulk';
import { builtOnce } from '../../../platform/database/builtOnce';
import type { Handle, Transaction } from '../../../platform/database/database';
import type { Tables } from '../../../platform/database/schema';
import type { ConversationRow, MembershipRow } from '../tables';

export function toInfo(row: ConversationRow): ConversationInfo {
  const { id, orgId, kind, name, description, ownerId, memberCount, pinnedCount, version } = row;
  return {
    id,
    orgId,
    kind,
    name,
    description,
    ownerId,
    memberCount,
    pinnedCount,
    version,
    archived: row.archived === 1,
    open: row.open === 1,
    autoJoin: row.autoJoin === 1,
    announcement: row.announcement === 1,
    memberIds: row.directKey?.split(',') ?? [],
  };
}

export const findConversations = builtOnce((db, ids: string[]) =>
  db.sql
    .selectFrom('conversations')
    .selectAll()
    .where(among(db, 'id', ids)),
);

/** On SQLite, the transaction already holds the only write lock. */
export function lockConversations(tx: Transaction, ids: string[]): Promise<ConversationRow[]> {
  if (tx.engine === 'sqlite') return findConversations(tx, ids);
  return tx.sql
    .selectFrom('conversations')
    .selectAll()
    .where(among(tx, 'id', ids))
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Stores a conversation, unless its id is taken or its people already have a direct chat. */
export async function insertConversation(
  { sql }: Transaction,
  row: ConversationRow,
): Promise<{ id: string; created: boolean }> {
  const inserted = await sql
    .insertInto('conversations')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted || !row.directKey) return { id: row.id, created: Boolean(inserted) };
  const chat = sql.selectFrom('conversations').select('id').where('directKey', '=', row.directKey);
  return { ...(await chat.executeTakeFirstOrThrow()), created: false };
}

export async function saveConversation({ sql }: Transaction, { id, ...columns }: ConversationRow): Promise<void> {
  await sql.updateTable('conversations').set(columns).where('id', '=', id).execute();
}

export function saveHeads(tx: Transaction, rows: ConversationRow[]): Promise<void> {
  const heads = rows.map(({ id, rev, lastSeq, previewSeq, lastActivityAt }) => ({
    id,
    rev,
    lastSeq,
    previewSeq,
    lastActivityAt,
  }));
  return updateRows(tx, 'conversations', heads);
}

/** An organisation's unarchived rooms that are open, or that new people join. */
export function findRooms({ sql }: Handle, orgId: string, trait: 'open' | 'autoJoin'): Promise<ConversationRow[]> {
  return sql
    .selectFrom('conversations')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('kind', '=', 'room')
    .where('archived', '=', 0)
    .where(trait, '=', 1)
    .execute();
}

const findOwn = builtOnce(({ sql }, userId: string) =>
  sql.selectFrom('memberships').select('conversationId').where('userId', '=', userId),
);

export async function conversationIdsOf(db: Handle, userId: string): Promise<string[]> {
  return (await findOwn(db, userId)).map(({ conversationId }) => conversationId);
}

export const findHeads = builtOnce(({ sql }, userId: string) =>
  sql
    .selectFrom('memberships')
    .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
    .select(['id', 'rev', 'version', 'stamp'])
    .where('userId', '=', userId),
);

/** A person's conversations and where they joined each, as a part for another feature's query. */
export function selectJoins(
  { sql }: Handle,
  userId: string,
): SelectQueryBuilder<Tables, 'memberships', Pick<MembershipRow, 'conversationId' | 'joinSeq'>> {
  return sql.selectFrom('memberships').select(['conversationId', 'joinSeq']).where('userId', '=', userId);
}

export type Member = Pick<MembershipRow, 'userId' | 'joinedAt'>;

/** Longest-standing first. */
export function findMembers({ sql }: Handle, conversationId: string): Promise<Member[]> {
  return sql
    .selectFrom('memberships')
    .select(['userId', 'joinedAt'])
    .where('conversationId', '=', conversationId)
    .orderBy('joinSeq')
    .orderBy('userId')
    .execute();
}

export function findSeats(
  { sql }: Handle,
  conversationId: string,
): Promise<Pick<MembershipRow, 'userId' | 'notify' | 'readSeq'>[]> {
  return sql
    .selectFrom('memberships')
    .select(['userId', 'notify', 'readSeq'])
    .where('conversationId', '=', conversationId)
    .execute();
}

export function insertMemberships(tx: Transaction, rows: MembershipRow[]): Promise<void> {
  return insertRows(tx, 'memberships', rows);
}

export async function deleteMembership({ sql }: Transaction, conversationId: string, userId: string): Promise<void> {
  for (const table of ['memberships', 'follows'] as const) {
    await sql.deleteFrom(table).where('conversationId', '=', conversationId).where('userId', '=', userId).execute();
  }
}
