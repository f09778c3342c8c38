import { limits, mayAddMembers, Refusal } from '@bpc/protocol';
import type { Caller } from '../../../platform/caller';
import type { Transaction } from '../../../platform/database/database';
import { channels, type Realtime } from '../../../platform/realtime/realtime';
import { notFound } from '../../../platform/refusals';
import type { Accounts } from '../../accounts';
import { conversationChannel, membersAmong, requireOwner, requireRoom, requireUnarchived } from '../access';
import type { Ledger, Ledgers } from '../ledger';
import type { MessagingSignals } from '../signals';
import type { ConversationRow } from '../tables';
import { deleteMembership, findMembers, findRooms, insertMemberships, toInfo } from './store';

const maxJoinLines = 10;

/** Who is in a conversation. Changes take the conversation's lock, so no message slips past one. */
export class Members {
  constructor(
    private readonly ledgers: Ledgers,
    private readonly realtime: Realtime,
    private readonly accounts: Accounts,
    private readonly signals: MessagingSignals,
  ) {
    accounts.people.added.listen((tx, { orgId, userIds }) => this.autoJoin(tx, orgId, userIds));
  }

  /** Seats people who are not members yet. Their read marks start at the newest message. */
  async seat(ledger: Ledger, conversation: ConversationRow, userIds: string[]): Promise<void> {
    const { id: conversationId, lastSeq } = conversation;
    const memberCount = conversation.memberCount + userIds.length;
    if (memberCount > limits.roomMembers) {
      throw new Refusal('limit_reached', `A room holds at most ${limits.roomMembers.toLocaleString('en')} people.`);
    }
    const fresh = { conversationId, joinedAt: ledger.now, joinSeq: lastSeq, readSeq: lastSeq, lastReadAt: ledger.now };
    await insertMemberships(
      ledger.tx,
      userIds.map((userId) => ({ ...fresh, userId, notify: 'all', favourite: 0, stamp: 0 })),
    );
    const inheritsEmptyRoom = conversation.kind === 'room' && !conversation.ownerId;
    ledger.amend(conversation, { memberCount, ...(inheritsEmptyRoom && { ownerId: userIds[0] }) });
    ledger.tx.afterCommit(() => {
      this.realtime.subscribe(userIds, conversationChannel(conversationId));
      this.realtime.emit(userIds.map(channels.user), 'conversation:added', { conversationId });
    });
  }

  add({ userId, orgId }: Caller, conversationId: string, userIds: string[]): Promise<void> {
    return this.ledgers.write(async (ledger) => {
      const room = await ledger.lockAsMember(conversationId, userId);
      if (!mayAddMembers(toInfo(room), userId)) requireOwner(room, userId);
      requireUnarchived(room);
      await this.accounts.people.requireColleagues(ledger.tx, orgId, userIds);
      const present = new Set(await membersAmong(ledger.tx, conversationId, userIds));
      const newcomers = [...new Set(userIds)].filter((id) => !present.has(id));
      if (newcomers.length === 0) return;
      ledger.note(room, userId, { type: 'added', userIds: newcomers });
      await this.seat(ledger, room, newcomers);
    });
  }

  join({ userId, orgId }: Caller, conversationId: string): Promise<void> {
    return this.ledgers.write(async (ledger) => {
      await ledger.lock([conversationId]);
      const room = ledger.conversation(conversationId);
      if ((await membersAmong(ledger.tx, conversationId, [userId])).length > 0) return;
      if (!room.open || room.orgId !== orgId) throw notFound('conversation');
      requireUnarchived(room);
      await this.enter(ledger, room, userId);
    });
  }

  remove({ userId: actorId }: Caller, conversationId: string, userId: string): Promise<void> {
    return this.ledgers.write(async (ledger) => {
      const { tx } = ledger;
      const room = await ledger.lockAsMember(conversationId, actorId);
      if (userId === actorId) requireRoom(room);
      else requireOwner(room, actorId);
      if ((await membersAmong(tx, conversationId, [userId])).length === 0) throw notFound('member');
      await this.unseat(ledger, room, userId, actorId);
    });
  }

  /** Takes a member out of a room. If they owned it, the longest-standing member takes over. */
  async unseat(ledger: Ledger, room: ConversationRow, userId: string, actorId: string): Promise<void> {
    const { tx } = ledger;
    const { id: conversationId } = room;
    await deleteMembership(tx, conversationId, userId);
    // Before the ledger's own broadcasts, so that the person hears nothing more.
    tx.afterCommit(() => {
      this.realtime.unsubscribe([userId], conversationChannel(conversationId));
      this.realtime.emit(channels.user(userId), 'conversation:removed', { conversationId });
    });
    ledger.note(room, actorId, userId === actorId ? { type: 'left' } : { type: 'removed', userIds: [userId] });
    ledger.amend(room, { memberCount: room.memberCount - 1 });
    if (room.ownerId === userId) {
      const [heir] = await findMembers(tx, conversationId);
      ledger.amend(room, { ownerId: heir?.userId ?? null });
      if (heir) ledger.note(room, actorId, { type: 'owner_changed', userIds: [heir.userId] });
    }
    await this.signals.memberLeft.emit(tx, { conversationId, userId });
  }

  /** Seats people in the rooms that everyone joins. A crowd comes in without a line each. */
  async autoJoin(tx: Transaction, orgId: string, userIds: string[]): Promise<void> {
    const ids = (await findRooms(tx, orgId, 'autoJoin')).map(({ id }) => id);
    await this.ledgers.within(tx, async (ledger) => {
      await ledger.lock(ids);
      for (const room of ids.map((id) => ledger.conversation(id))) {
        // A full room must not stop someone from joining the organisation.
        const fitting = userIds.slice(0, limits.roomMembers - room.memberCount);
        if (fitting.length <= maxJoinLines) for (const userId of fitting) await this.enter(ledger, room, userId);
        else await this.seat(ledger, room, fitting);
      }
    });
  }

  private enter(ledger: Ledger, room: ConversationRow, userId: string): Promise<void> {
    ledger.note(room, userId, { type: 'joined' });
    return this.seat(ledger, room, [userId]);
  }
}
