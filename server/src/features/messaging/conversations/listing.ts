import { badgeCount, type Conversation, type ConversationInfo, type KnownHead, type List } from '@bpc/protocol';
import type { Database } from '../../../platform/database/database';
import { notFound } from '../../../platform/refusals';
import { requireMember } from '../access';
import { findPreviews } from '../messages/store';
import { findStandings } from '../unread/standings';
import { conversationIdsOf, findConversations, findHeads, findMembers, findRooms, type Member, toInfo } from './store';

/** Conversations as one person sees them. */
export class Listing {
  constructor(private readonly database: Database) {}

  /** All of a person's conversations, or some of them. Counts and heads come from the same moment. */
  list(userId: string, conversationIds?: string[]): Promise<Conversation[]> {
    return this.database.snapshot(async (db) => {
      const standings = await findStandings(db, { userIds: [userId], conversationIds });
      const ids = standings.map(({ standing }) => standing.conversationId);
      const rows = new Map((await findConversations(db, ids)).map((row) => [row.id, row]));
      const previews = new Map((await findPreviews(db, ids)).map((message) => [message.conversationId, message]));
      return standings
        .flatMap(({ standing }) => {
          const row = rows.get(standing.conversationId);
          if (!row) return [];
          const { lastSeq, lastActivityAt } = row;
          // Spreading this many fields into a new object is several times slower.
          return Object.assign(toInfo(row), standing, {
            lastSeq,
            lastActivityAt,
            lastMessage: previews.get(row.id) ?? null,
          });
        })
        .sort((a, b) => (a.lastActivityAt < b.lastActivityAt ? 1 : -1));
    });
  }

  async get(userId: string, conversationId: string): Promise<Conversation> {
    const [conversation] = await this.list(userId, [conversationId]);
    if (!conversation) throw notFound('conversation');
    return conversation;
  }

  ids(userId: string): Promise<string[]> {
    return conversationIdsOf(this.database, userId);
  }

  /** The same without counts or previews. */
  async infos(userId: string): Promise<ConversationInfo[]> {
    return (await findConversations(this.database, await this.ids(userId))).map(toInfo);
  }

  /** Each person's Messages badge. */
  async badges(userIds: string[]): Promise<Map<string, number>> {
    const badges = new Map<string, number>();
    for (const { userId, standing } of await this.database.snapshot((db) => findStandings(db, { userIds }))) {
      badges.set(userId, (badges.get(userId) ?? 0) + badgeCount(standing));
    }
    return badges;
  }

  /** Only what differs from a client's copy, so that thousands can reconnect at once. */
  async changes(userId: string, known: KnownHead[]): Promise<List<Conversation> & { goneIds: string[] }> {
    const heads = await findHeads(this.database, userId);
    const held = new Map(known.map((head) => [head.id, head]));
    const changedIds = heads
      .filter(({ id, rev, version, stamp }) => {
        const copy = held.get(id);
        return copy?.rev !== rev || copy.version !== version || copy.stamp !== stamp;
      })
      .map(({ id }) => id);
    const mine = new Set(heads.map(({ id }) => id));
    return {
      items: changedIds.length > 0 ? await this.list(userId, changedIds) : [],
      more: false,
      goneIds: [...held.keys()].filter((id) => !mine.has(id)),
    };
  }

  async members(userId: string, conversationId: string): Promise<Member[]> {
    await requireMember(this.database, conversationId, userId);
    return findMembers(this.database, conversationId);
  }

  async openRooms(orgId: string): Promise<ConversationInfo[]> {
    return (await findRooms(this.database, orgId, 'open')).map(toInfo);
  }
}
